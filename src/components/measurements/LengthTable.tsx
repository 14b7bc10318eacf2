import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, CORNER, space } from '../../../components/theme';
import {
  markingLengths,
  markingThread,
  nearestCrossing,
  obiPositions,
  traditionalEdges,
} from '../../utils/divisions/lengths';
import type { Division } from '../../utils/divisions/division';
import { formatBench, toHalfMm, toPlaces } from '../../utils/length/decimal';
import { LengthValue } from './LengthValue';

type Props = { division: Division; circumferenceMm: number };

function TraditionalReferences({ division, circumferenceMm }: Props): ReactElement {
  const { sixth, corrected } = traditionalEdges(circumferenceMm);
  const shortfall = toPlaces(markingLengths(division, circumferenceMm).edge.minus(sixth), 1);
  return (
    <>
      <Text testID="bench-traditional" color={colors.muted}>
        {`${formatBench(sixth)} · traditional reference, C/6. It is ${shortfall} mm short: do not pin by it.`}
      </Text>
      <Text color={colors.muted}>{`${formatBench(corrected)} · makers’ rule, C/6 + C/100.`}</Text>
    </>
  );
}

function ObiPositions({ division, circumferenceMm }: Props): ReactElement {
  return (
    <>
      <Text variant="label">Each obi pin from E1, in mm</Text>
      <Row wraps testID="bench-positions">
        {obiPositions(division, circumferenceMm)
          .slice(1, -1)
          .map((position, at) => (
            <View key={at} accessible style={styles.position}>
              <Text variant="small" color={colors.muted}>{`E${at + 2}`}</Text>
              <Text variant="title" role="none">
                {toHalfMm(position)}
              </Text>
            </View>
          ))}
      </Row>
    </>
  );
}

export const LengthTable = memo(function LengthTable(props: Props): ReactElement {
  const { division, circumferenceMm } = props;
  const { pole, obi, segment, edge } = markingLengths(division, circumferenceMm);
  const thread = markingThread(division, circumferenceMm);
  const crossing = (spokes: number): string =>
    formatBench(nearestCrossing(spokes, division, circumferenceMm));
  const isC10 = division.code === 'C10';
  return (
    <View>
      {division.isCombination && (
        <LengthValue
          testID="bench-edge"
          label="Center to center"
          note={isC10 ? 'Exact arc, 0.17621 × C' : 'Exact arc, C/4'}
          value={formatBench(edge)}
        >
          {isC10 && <TraditionalReferences {...props} />}
        </LengthValue>
      )}
      <LengthValue testID="bench-pole" label="Pole to pole" note="C/2" value={formatBench(pole)} />
      <LengthValue testID="bench-obi" label="Pole to obi" note="C/4" value={formatBench(obi)} />
      <LengthValue
        testID="bench-segment"
        label="Obi segment"
        note={`C/${division.segments}`}
        value={formatBench(segment)}
      >
        <ObiPositions {...props} />
      </LengthValue>
      {division.isCombination && (
        <>
          <LengthValue label="Center to four-way crossing" note="The middle of an edge" value={crossing(4)} />
          <LengthValue
            label="Center to six-way crossing"
            note="The middle of three centers"
            value={crossing(6)}
          />
        </>
      )}
      <LengthValue
        testID="bench-thread"
        label="Marking thread"
        note={`${thread.wraps} wraps. Cut more for tacking${isC10 ? ', and one wrap more for a temporary obi' : ''}.`}
        value={`${toPlaces(thread.length.div(1000), 2).toFixed(2)} m`}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  position: {
    minWidth: 66,
    padding: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.indigoWash,
    borderRadius: CORNER,
  },
});
