import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { OpenProjectProvider } from '../../context/OpenProjectContext';
import { useWords } from '../../context/WordsContext';
import { useOpenProject } from '../../hooks/useProject';
import { HubTabs } from '../hub/HubTabs';
import { HubVisit } from '../hub/HubVisit';
import { StageChip } from '../hub/StageChip';
import { StagePrompt } from '../hub/StagePrompt';
import type { ScreenProps } from '../routes';
import { MissingProject } from './MissingProject';

function Hub({ onBack, onEdit }: { onBack: () => void; onEdit: () => void }): ReactElement {
  const { t } = useWords();
  const { name, ...ball } = useOpenProject(({ name, division, circumferenceMm }) => ({
    name,
    division,
    circumferenceMm,
  }));
  return (
    <Page
      title={name}
      subtitle={t('projects.ball', ball)}
      onBack={onBack}
      actions={
        <>
          <StageChip />
          <Button
            testID="project-edit"
            label={t('projects.form.edit')}
            icon="create-outline"
            iconOnly
            kind="quiet"
            onPress={onEdit}
          />
        </>
      }
    >
      <StagePrompt>
        <HubTabs />
      </StagePrompt>
    </Page>
  );
}

export function HubScreen({ navigation, route }: ScreenProps<'Hub'>): ReactElement {
  const { projectId } = route.params;
  const isOpen = useNavigationState(({ routes }) => routes.some(({ key }) => key === route.key));
  return (
    <HubVisit openId={isOpen ? projectId : null}>
      <OpenProjectProvider id={projectId} whenMissing={<MissingProject onBack={navigation.goBack} />}>
        <Hub onBack={navigation.goBack} onEdit={() => navigation.navigate('Form', { projectId })} />
      </OpenProjectProvider>
    </HubVisit>
  );
}
