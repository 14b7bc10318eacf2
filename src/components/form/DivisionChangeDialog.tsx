import type { ReactElement } from 'react';
import { Dialog } from '../../../components/Dialog';
import { Text } from '../../../components/Text';
import { useWords } from '../../context/WordsContext';
import type { DivisionChange } from '../../hooks/useProjectForm';
import { stageForNewDivision } from '../../utils/project/edits';

export function DivisionChangeDialog({ division, stage, confirm, cancel }: DivisionChange): ReactElement {
  const { t } = useWords();
  const nextStage = stageForNewDivision(stage);
  return (
    <Dialog
      title={t('projects.form.changeDivision', { division })}
      message={t('projects.form.changeClears')}
      confirmLabel={t('projects.form.change')}
      isDestructive
      onConfirm={confirm}
      onCancel={cancel}
    >
      {nextStage !== stage && (
        <Text>
          {t('projects.form.changeLowersStage', {
            from: t(`projects.stage.${stage}`),
            to: t(`projects.stage.${nextStage}`),
          })}
        </Text>
      )}
    </Dialog>
  );
}
