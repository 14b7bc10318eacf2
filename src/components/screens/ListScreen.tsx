import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Page } from '../../../components/Page';
import { useWords } from '../../context/WordsContext';
import { ProjectList } from '../list/ProjectList';
import type { ScreenProps } from '../routes';

export function ListScreen({ navigation }: ScreenProps<'List'>): ReactElement {
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { t } = useWords();
  const goTo = (screen: 'Backup' | 'Settings' | 'About'): void => {
    setMenuOpen(false);
    navigation.navigate(screen);
  };
  return (
    <Page
      title={t('projects.appName')}
      actions={
        <Button
          testID="menu-open"
          label={t('projects.menu')}
          icon="ellipsis-horizontal"
          iconOnly
          kind="quiet"
          onPress={() => setMenuOpen(true)}
        />
      }
    >
      <ProjectList
        onOpen={(projectId) => navigation.navigate('Hub', { projectId })}
        onNew={() => navigation.navigate('Form', {})}
      />
      {isMenuOpen && (
        <Dialog
          title={t('projects.menu')}
          cancelLabel={t('common.close')}
          onCancel={() => setMenuOpen(false)}
        >
          <Button
            testID="backup-open"
            label={t('projects.backup')}
            icon="save-outline"
            onPress={() => goTo('Backup')}
          />
          <Button
            testID="settings-open"
            label={t('settings.title')}
            icon="options-outline"
            onPress={() => goTo('Settings')}
          />
          <Button
            testID="about-open"
            label={t('about.title')}
            icon="information-circle-outline"
            onPress={() => goTo('About')}
          />
        </Dialog>
      )}
    </Page>
  );
}
