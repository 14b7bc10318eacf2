import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Stack } from '../../../components/Layout';
import { colors } from '../../../components/theme';
import { useProject } from '../../hooks/useProject';
import { setFields } from '../../utils/project/edits';
import { STAGES } from '../../utils/project/limits';

export function StageChip(): ReactElement {
  const { project, edit } = useProject();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        testID="stage-chip"
        label={project.stage}
        aria-label={`Stage: ${project.stage}`}
        icon="flag-outline"
        kind="quiet"
        isFixed
        style={{ backgroundColor: colors.indigoWash }}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title="Workshop stage" onCancel={() => setOpen(false)}>
          <Stack>
            {STAGES.map((stage) => (
              <Button
                key={stage}
                label={stage}
                aria-label={stage === project.stage ? `${stage}, current` : stage}
                {...(stage === project.stage && { kind: 'primary', icon: 'checkmark' })}
                onPress={() => {
                  setOpen(false);
                  void edit(setFields({ stage }));
                }}
              />
            ))}
          </Stack>
        </Dialog>
      )}
    </>
  );
}
