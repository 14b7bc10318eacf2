import { memo, type ReactElement, type Ref } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { CheckRow } from '../../../components/CheckRow';
import { Stack } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import type { ApplyEdit } from '../../hooks/useProject';
import type { Focus } from '../../utils/globe/auditScene';
import { markingLengths } from '../../utils/divisions/lengths';
import { pairName, type Division } from '../../utils/divisions/division';
import { formatBench } from '../../utils/length/decimal';
import { setPair } from '../../utils/project/edits';
import { PAIR_COLORS } from '../pairColors';

type Props = {
  division: Division;
  circumferenceMm: number;
  /** One character for each pair, 1 if confirmed. Unlike an array, it is equal when nothing has changed. */
  confirmed: string;
  firstPair: Ref<View>;
  edit: ApplyEdit;
  onFocus: (focus: Focus) => void;
};

export const PairSection = memo(function PairSection(props: Props): ReactElement {
  const { division, circumferenceMm, confirmed, firstPair, edit, onFocus } = props;
  const half = formatBench(markingLengths(division, circumferenceMm).pole);
  return (
    <Stack gap="xs">
      <Text variant="heading">Opposite pairs</Text>
      <Text variant="small" color={colors.muted}>
        {`With the edges: confirm a pair when the tape reads ${half} in two directions at right angles.`}
      </Text>
      <View>
        {division.oppositePairs.map((pair, pairIndex) => (
          <CheckRow
            key={pairIndex}
            ref={pairIndex === 0 ? firstPair : undefined}
            testID={`audit-pair-${pairIndex}`}
            label={pairName(pair)}
            isChecked={confirmed[pairIndex] === '1'}
            onFocus={() => onFocus({ pairIndex })}
            onChange={(isConfirmed) => {
              // On a tablet a tap leaves the last field focused and its reading unfinished.
              if (Platform.OS !== 'web') Keyboard.dismiss();
              onFocus({ pairIndex });
              void edit(setPair(pairIndex, isConfirmed));
            }}
          >
            <Text variant="small" color={colors.muted}>{` ${PAIR_COLORS[pairIndex].name} pins`}</Text>
            <Swatch color={PAIR_COLORS[pairIndex].hex} />
          </CheckRow>
        ))}
      </View>
    </Stack>
  );
});
