import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useGlobeCamera } from '../../hooks/useGlobeCamera';
import type { Division } from '../../utils/divisions/table';
import { HOME_POINT } from '../../utils/globe/orientation';
import { finishedScene, stepScene, viewpointOfStep, type StepFocus } from '../../utils/globe/stepScene';
import { describeStep } from '../../utils/words/steps';
import { Globe } from '../globe/Globe';
import { GlobeControls } from '../globe/GlobeControls';

type Props = { division: Division; circumferenceMm: number; focus: StepFocus | null; isCramped: boolean };

export function StepGlobe({ division, circumferenceMm, focus, isCramped }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const viewpoint = focus ? viewpointOfStep(focus) : HOME_POINT;
  const camera = useGlobeCamera(viewpoint);
  const step = focus && {
    number: division.steps.indexOf(focus.step) + 1,
    title: describeStep(focus.step, division, circumferenceMm, words).title,
  };
  return (
    <>
      {!isCramped && (
        <Text variant="heading" isFixed style={styles.caption}>
          {step ? t('steps.numbered', step) : t('steps.finished')}
        </Text>
      )}
      <View style={layout.fill}>
        <Globe
          testID="checklist-globe"
          scene={focus ? stepScene(division, focus, circumferenceMm) : finishedScene(division)}
          camera={camera}
          description={step ? t('steps.globe', step) : t('steps.finished')}
        />
        <GlobeControls
          camera={camera}
          hasZoom={!isCramped}
          isCramped={isCramped}
          onReset={() => camera.face(viewpoint)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 0, textAlign: 'center', paddingTop: space.md, paddingHorizontal: space.lg },
});
