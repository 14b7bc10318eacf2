import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Page } from '../../../components/Page';
import { ProjectList } from '../list/ProjectList';
import type { ScreenProps } from '../routes';

export function ListScreen({ navigation }: ScreenProps<'List'>): ReactElement {
  const [isMenuOpen, setMenuOpen] = useState(false);
  const isFocused = useIsFocused();
  const openProject = useCallback(
    (projectId: string) => navigation.navigate('Hub', { projectId }),
    [navigation],
  );
  const goTo = (screen: 'Backup' | 'About'): void => {
    setMenuOpen(false);
    navigation.navigate(screen);
  };
  return (
    <Page
      title="Temari Planning"
      actions={
        <Button
          testID="menu-open"
          label="Menu"
          icon="ellipsis-horizontal"
          iconOnly
          kind="quiet"
          onPress={() => setMenuOpen(true)}
        />
      }
    >
      <ProjectList isLive={isFocused} onOpen={openProject} onNew={() => navigation.navigate('Form', {})} />
      {isMenuOpen && (
        <Dialog title="Menu" cancelLabel="Close" onCancel={() => setMenuOpen(false)}>
          <Button testID="backup-open" label="Backup" icon="save-outline" onPress={() => goTo('Backup')} />
          <Button
            testID="about-open"
            label="About"
            icon="information-circle-outline"
            onPress={() => goTo('About')}
          />
        </Dialog>
      )}
    </Page>
  );
}
