import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../../components/Box';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, CORNER, space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { baseLengths, markingThread, nearestCrossing, obiPositions } from '../../utils/divisions/lengths';
import type { Division } from '../../utils/divisions/table';
import { lengthOf, shareName } from '../../utils/length/share';
import { LengthValue } from './LengthValue';

type Props = { division: Division; circumferenceMm: number };

function CenterToCenter({ division, circumferenceMm }: Props): ReactElement | null {
  const { t } = useWords();
  const { edgeShare, rulesOfThumb } = division;
  if (!edgeShare) return null;
  const edge = lengthOf(edgeShare, circumferenceMm);
  const traditional = rulesOfThumb && lengthOf(rulesOfThumb.traditional, circumferenceMm);
  return (
    <LengthValue
      testID="bench-edge"
      label={t('measurements.edge')}
      note={t('measurements.exactArc', { share: shareName(edgeShare) })}
      length={edge}
    >
      {traditional && (
        <>
          <Text testID="bench-traditional" color={colors.muted}>
            {t('measurements.traditional', { length: traditional, shortfall: edge.minus(traditional) })}
          </Text>
          <Text color={colors.muted}>
            {t('measurements.makersRule', { length: lengthOf(rulesOfThumb.corrected, circumferenceMm) })}
          </Text>
        </>
      )}
    </LengthValue>
  );
}

function ObiPositions({ division, circumferenceMm }: Props): ReactElement {
  const { t, length, unit } = useWords();
  const positions = obiPositions(division, circumferenceMm);
  return (
    <>
      <Text variant="label">{t('measurements.positions', { unit })}</Text>
      <Row wraps testID="bench-positions">
        {division.obiPins.slice(1).map(({ label }, at) => (
          <Box key={label} accessible style={styles.position}>
            <Text variant="small" color={colors.muted}>
              {label}
            </Text>
            <Text variant="title" role="none">
              {length(positions[at + 1], 'tapeFigure')}
            </Text>
          </Box>
        ))}
      </Row>
    </>
  );
}

export function LengthTable(props: Props): ReactElement {
  const { t } = useWords();
  const { division, circumferenceMm } = props;
  const { pole, obi, segment } = baseLengths(division, circumferenceMm);
  const thread = markingThread(division, circumferenceMm);
  const threadNote = division.temporaryCircles.length > 0 ? 'threadNoteWithObi' : 'threadNote';
  return (
    <Box>
      <CenterToCenter {...props} />
      <LengthValue
        testID="bench-pole"
        label={t('measurements.pole')}
        note={shareName([1, 2])}
        length={pole}
      />
      <LengthValue testID="bench-obi" label={t('measurements.obi')} note={shareName([1, 4])} length={obi} />
      <LengthValue
        testID="bench-segment"
        label={t('measurements.segment')}
        note={shareName([1, division.segments])}
        length={segment}
      >
        <ObiPositions {...props} />
      </LengthValue>
      {division.isCombination &&
        ([4, 6] as const).map((spokes) => (
          <LengthValue
            key={spokes}
            label={t(`measurements.crossing.way${spokes}.label`)}
            note={t(`measurements.crossing.way${spokes}.note`)}
            length={nearestCrossing(spokes, division, circumferenceMm)}
          />
        ))}
      <LengthValue
        testID="bench-thread"
        label={t('measurements.thread')}
        note={t(`measurements.${threadNote}`, { wraps: thread.wraps })}
        length={thread.length}
        lengthStyle="thread"
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  position: {
    minWidth: 66,
    padding: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.indigoWash,
    borderRadius: CORNER,
  },
});
