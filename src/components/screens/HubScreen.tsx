import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { OpenProjectContext } from '../../context/OpenProjectContext';
import { useStoredProject } from '../../context/ProjectsContext';
import { HubTabs } from '../hub/HubTabs';
import { StageChip } from '../hub/StageChip';
import { StagePrompt } from '../hub/StagePrompt';
import type { ScreenProps } from '../routes';

export function HubScreen({ navigation, route }: ScreenProps<'Hub'>): ReactElement {
  const { projectId } = route.params;
  const project = useStoredProject(projectId);
  const { name, division, circumferenceMm, stage } = project ?? {};
  // Most edits change nothing in the header, and then only the open tab renders.
  const page = useMemo(
    () =>
      name &&
      stage && (
        <Page
          title={name}
          subtitle={`${division} · ${circumferenceMm} mm`}
          onBack={navigation.goBack}
          actions={
            <>
              <StageChip projectId={projectId} current={stage} />
              <Button
                testID="project-edit"
                label="Edit project"
                icon="create-outline"
                iconOnly
                kind="quiet"
                onPress={() => navigation.navigate('Form', { projectId })}
              />
            </>
          }
        >
          <StagePrompt>
            <HubTabs />
          </StagePrompt>
        </Page>
      ),
    [name, division, circumferenceMm, stage, projectId, navigation],
  );
  if (project) return <OpenProjectContext value={project}>{page}</OpenProjectContext>;
  return (
    <Page title="Project not found" onBack={navigation.goBack}>
      <ScrollPane>
        <Notice
          tone="caution"
          title="This project is no longer here"
          message="It may have been deleted in another window. Go back to the list."
        />
      </ScrollPane>
    </Page>
  );
}
