import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../../components/Box';
import { layout } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useGlobeCamera } from '../../hooks/useGlobeCamera';
import type { Step, Wrap } from '../../utils/divisions/definition';
import type { Division } from '../../utils/divisions/table';
import { HOME_POINT } from '../../utils/globe/orientation';
import { finishedScene, stepScene, viewpointOfStep } from '../../utils/globe/stepScene';
import { describeStep } from '../../utils/words/steps';
import { Globe } from '../globe/Globe';
import { GlobeControls } from '../globe/GlobeControls';

type Props = {
  division: Division;
  circumferenceMm: number;
  /** Null once every step is done. Given apart from its wrap, so that the same focus draws nothing anew. */
  step: Step | null;
  wrap: Wrap | null;
  isCramped: boolean;
};

export function StepGlobe({ division, circumferenceMm, step, wrap, isCramped }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const focus = step && { step, wrap };
  const viewpoint = focus ? viewpointOfStep(focus) : HOME_POINT;
  const camera = useGlobeCamera(viewpoint);
  const name = step && {
    number: division.steps.indexOf(step) + 1,
    title: describeStep(step, division, circumferenceMm, words).title,
  };
  return (
    <>
      {!isCramped && (
        <Text variant="heading" isFixed style={styles.caption}>
          {name ? t('steps.numbered', name) : t('steps.finished')}
        </Text>
      )}
      <Box style={[layout.fill, layout.layer]}>
        <Globe
          testID="checklist-globe"
          scene={focus ? stepScene(division, focus, circumferenceMm) : finishedScene(division)}
          camera={camera}
          description={name ? t('steps.globe', name) : t('steps.finished')}
        />
        <GlobeControls
          camera={camera}
          hasZoom={!isCramped}
          isCramped={isCramped}
          onReset={() => camera.face(viewpoint)}
        />
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 0, textAlign: 'center', paddingTop: space.md, paddingHorizontal: space.lg },
});
