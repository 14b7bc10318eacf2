import type { ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Box } from '../../../components/Box';
import { CheckRow } from '../../../components/CheckRow';
import { layout, Row, Stack } from '../../../components/Layout';
import { useRevealWhen } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import type { AuditDesk } from '../../hooks/useAuditDesk';
import type { FocusChain } from '../../hooks/useFocusChain';
import { useDivision, useOpenEdit, useOpenProject } from '../../hooks/useProject';
import type { PinPair } from '../../utils/divisions/definition';
import { baseLengths } from '../../utils/divisions/lengths';
import { pairName } from '../../utils/divisions/pins';
import { isPair } from '../../utils/project/checks';
import { setPair } from '../../utils/project/edits';
import { auditOf } from '../../utils/project/projectAudit';
import { joined } from '../../utils/words/names';
import { PinDot } from '../globe/PinDot';

type Props = { desk: AuditDesk; chain: FocusChain };

function PairRow({
  pair,
  pairIndex,
  desk,
  chain,
}: Props & { pair: PinPair; pairIndex: number }): ReactElement {
  const words = useWords();
  const edit = useOpenEdit();
  const isConfirmed = useOpenProject((project) => auditOf(project).pairs[pairIndex]);
  const isInHand = useStore(desk.state, (state) => state.inHand === pairIndex);
  return (
    <Box style={[styles.row, isInHand && styles.inHand]}>
      <CheckRow
        ref={(box) => chain.register(pairIndex, box)}
        testID={`audit-pair-${pairIndex}`}
        label={pairName(pair)}
        isChecked={isConfirmed}
        onChange={(confirms) => {
          // On a tablet a tap leaves the last box focused and its reading unfinished.
          if (Platform.OS !== 'web') Keyboard.dismiss();
          if (confirms) return desk.confirmPair(pairIndex);
          desk.take(pairIndex);
          void edit(setPair(pairIndex, false));
        }}
      >
        <Text variant="small" color={colors.muted}>
          {joined([...new Set(pair.map(({ color }) => words.t(`division.color.${color}`)))], words)}
        </Text>
        <Row gap="xs">
          {pair.map((pin) => (
            <PinDot key={pin.label} pin={pin} />
          ))}
        </Row>
      </CheckRow>
    </Box>
  );
}

export function PairSection(props: Props): ReactElement {
  const { t } = useWords();
  const division = useDivision();
  const circumferenceMm = useOpenProject((project) => project.circumferenceMm);
  // The pairs come into sight together, so that none slides under a finger that is ticking them.
  const view = useRevealWhen(useStore(props.desk.state, ({ inHand }) => inHand !== null && isPair(inHand)));
  return (
    <Stack ref={view} collapsable={false} gap="xs" style={layout.layer}>
      <Text variant="heading">{t('audit.pairs.title')}</Text>
      <Text variant="small" color={colors.muted}>
        {t('audit.pairs.how', { halfMm: baseLengths(division, circumferenceMm).pole })}
      </Text>
      <Box style={layout.list}>
        {division.oppositePairs.map((pair, pairIndex) => (
          <PairRow key={pairIndex} pair={pair} pairIndex={pairIndex} {...props} />
        ))}
      </Box>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.sm, marginHorizontal: -space.sm },
  inHand: { backgroundColor: colors.goldWash },
});
