import type { ReactElement, Ref } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { CheckRow } from '../../../components/CheckRow';
import { Stack } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useProject } from '../../hooks/useProject';
import type { Focus } from '../../utils/audit/auditScene';
import { benchLengths } from '../../utils/geometry/bench';
import { pairName } from '../../utils/geometry/division';
import { formatBench } from '../../utils/length/decimal';
import { setPair } from '../../utils/project/edits';
import { PAIR_COLORS } from '../pairColors';

type Props = { confirmed: readonly boolean[]; firstPair: Ref<View>; onFocus: (focus: Focus) => void };

export function PairSection({ confirmed, firstPair, onFocus }: Props): ReactElement {
  const { project, division, edit } = useProject();
  const half = formatBench(benchLengths(division, project.circumferenceMm).pole);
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
            isChecked={confirmed[pairIndex]}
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
}
