import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow } from '../../../components/CheckRow';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { useDivision, useOpenEdit, useOpenProject } from '../../hooks/useProject';
import { checklistOf } from '../../utils/divisions/steps';
import { setStep } from '../../utils/project/edits';

export function ChecklistTab(): ReactElement {
  const project = useOpenProject((open) => open);
  const division = useDivision();
  const edit = useOpenEdit();
  const steps = useMemo(
    () => checklistOf(division, project.circumferenceMm),
    [division, project.circumferenceMm],
  );
  const isDone = (key: string): boolean =>
    project.checklist.some((step) => step.stepKey === key && step.done);
  return (
    <ScrollPane>
      <Text
        variant="heading"
        aria-live="polite"
      >{`${steps.filter((step) => isDone(step.key)).length} of ${steps.length} steps done`}</Text>
      <View>
        {steps.map(({ key, text }, at) => (
          <CheckRow
            key={key}
            label={`${at + 1}. ${text}`}
            isChecked={isDone(key)}
            onChange={(done) => edit(setStep(key, done))}
          />
        ))}
      </View>
    </ScrollPane>
  );
}
