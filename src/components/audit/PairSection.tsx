import { memo, type ReactElement, type Ref } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { CheckRow } from '../../../components/CheckRow';
import { Stack } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import type { ApplyEdit } from '../../hooks/useProject';
import { baseLengths } from '../../utils/divisions/lengths';
import { pairName } from '../../utils/divisions/pins';
import type { Division } from '../../utils/divisions/table';
import type { Focus } from '../../utils/globe/auditScene';
import { formatLength } from '../../utils/length/formatLength';
import { setPair } from '../../utils/project/edits';
import { PIN_COLORS } from '../pinColors';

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
  const half = formatLength(baseLengths(division, circumferenceMm).pole);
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
            <Text variant="small" color={colors.muted}>{` ${pair[1].color} pins`}</Text>
            <Swatch color={PIN_COLORS[pair[1].color].head} />
          </CheckRow>
        ))}
      </View>
    </Stack>
  );
});
