import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Stack } from '../../../components/Layout';
import { colors } from '../../../components/theme';
import { useEdit } from '../../hooks/useProject';
import { setFields } from '../../utils/project/edits';
import { STAGES } from '../../utils/project/enums';
import type { Stage } from '../../utils/project/schema';

export function StageChip({ projectId, current }: { projectId: string; current: Stage }): ReactElement {
  const edit = useEdit(projectId);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        testID="stage-chip"
        label={current}
        aria-label={`Stage: ${current}`}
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
                aria-label={stage === current ? `${stage}, current` : stage}
                {...(stage === current && { kind: 'primary', icon: 'checkmark' })}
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
