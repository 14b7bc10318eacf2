import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { OpenProjectIdContext } from '../../context/OpenProjectContext';
import { useProjectsState } from '../../context/ProjectsContext';
import { useWords } from '../../context/WordsContext';
import { useOpenProject } from '../../hooks/useProject';
import { HubTabs } from '../hub/HubTabs';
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
  const isStored = useProjectsState((state) => state.projects.some((project) => project.id === projectId));
  if (!isStored) return <MissingProject onBack={navigation.goBack} />;
  return (
    <OpenProjectIdContext value={projectId}>
      <Hub onBack={navigation.goBack} onEdit={() => navigation.navigate('Form', { projectId })} />
    </OpenProjectIdContext>
  );
}
