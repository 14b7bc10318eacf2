import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { ScrollPane } from '../../../components/ScrollPane';
import { OpenProjectContext, TypingContext } from '../../context/OpenProjectContext';
import { useStoredProject } from '../../context/ShelfContext';
import { useAuditEvents } from '../../hooks/useAuditEvents';
import { useProject } from '../../hooks/useProject';
import { setFields } from '../../utils/project/edits';
import { HubTabs } from '../hub/HubTabs';
import { StageChip } from '../hub/StageChip';
import type { ScreenProps } from '../routes';

function Hub({ navigation }: Pick<ScreenProps<'Hub'>, 'navigation'>): ReactElement {
  const { project, edit } = useProject();
  const { isOffering, endOffer } = useAuditEvents(project);
  const [isTyping, setTyping] = useState(false);
  const isFocused = useIsFocused();
  return (
    <Page
      title={project.name}
      subtitle={`${project.division} · ${project.circumferenceMm} mm`}
      onBack={navigation.goBack}
      actions={
        <>
          <StageChip />
          <Button
            testID="project-edit"
            label="Edit project"
            icon="create-outline"
            iconOnly
            kind="quiet"
            onPress={() => navigation.navigate('Form', { projectId: project.id })}
          />
        </>
      }
    >
      <TypingContext value={setTyping}>
        <HubTabs />
      </TypingContext>
      {isOffering && isFocused && !isTyping && (
        <Dialog
          title="The audit is complete"
          message="Every check passes. Set the stage to Audited?"
          confirmLabel="Set to Audited"
          cancelLabel="Not now"
          onConfirm={() => {
            endOffer();
            void edit(setFields({ stage: 'Audited' }));
          }}
          onCancel={endOffer}
        />
      )}
    </Page>
  );
}

export function HubScreen({ navigation, route }: ScreenProps<'Hub'>): ReactElement {
  const project = useStoredProject(route.params.projectId);
  if (!project) {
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
  return (
    <OpenProjectContext value={project}>
      <Hub navigation={navigation} />
    </OpenProjectContext>
  );
}
