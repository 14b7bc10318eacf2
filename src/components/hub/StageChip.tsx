import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Stack } from '../../../components/Layout';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useOpenEdit, useOpenProject } from '../../hooks/useProject';
import { setFields } from '../../utils/project/edits';
import { STAGES } from '../../utils/project/enums';

export function StageChip(): ReactElement {
  const { t } = useWords();
  const current = useOpenProject((project) => project.stage);
  const edit = useOpenEdit();
  const [isOpen, setOpen] = useState(false);
  const label = t(`projects.stage.${current}`);
  return (
    <>
      <Button
        testID="stage-chip"
        label={label}
        aria-label={t('projects.stageIs', { stage: label })}
        icon="flag-outline"
        kind="quiet"
        isFixed
        style={{ backgroundColor: colors.indigoWash }}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('projects.stageTitle')} onCancel={() => setOpen(false)}>
          <Stack>
            {STAGES.map((stage) => (
              <Button
                key={stage}
                label={t(`projects.stage.${stage}`)}
                {...(stage === current && {
                  'aria-label': t('projects.currentStage', { stage: label }),
                  kind: 'primary',
                  icon: 'checkmark',
                })}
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
