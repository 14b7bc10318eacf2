import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout, Row as Line, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import type { Section } from '../../utils/audit/evaluate';
import type { AuditRow, RowKind } from '../../utils/divisions/definition';
import type { Division } from '../../utils/divisions/table';
import { toHalfMm, toPlaces } from '../../utils/length/decimal';
import { formatSpread } from './AuditSummary';
import type { RowActions } from './ReadingInput';
import { ReadingRow } from './ReadingRow';

const TITLES = {
  girth: 'Girths',
  height: 'Obi heights',
  pole: 'Pole routes',
  segment: 'Base segments',
  edge: 'Main-center edges',
};

function instructionFor(kind: RowKind, { code }: Division): string {
  if (kind === 'pole') return 'Once the obi is pinned: N to S, with the tape held where the row says.';
  if (kind === 'edge') return 'Before you add any wraps: from center to center, the shortest way.';
  return `From each obi pin to the next, before ${code === 'C10' ? 'those pins move to the centers' : 'you wrap the lines'}.`;
}

type Props = {
  section: Section;
  division: Division;
  toleranceMm: number;
  focusedRow: AuditRow | null;
  rowsShown: number;
  actions: RowActions;
};

export function ReadingSection({
  section,
  division,
  toleranceMm,
  focusedRow,
  rowsShown,
  actions,
}: Props): ReactElement {
  const { kind, verdicts, spreadMm } = section;
  const expected = verdicts[0].expectedMm;
  const rows = division.rows;
  const shared = { benchMm: toHalfMm(expected), exactMm: toPlaces(expected, 3), toleranceMm, actions };
  return (
    <Stack gap="xs">
      <Line wraps style={layout.spread}>
        <Text variant="heading">{TITLES[kind]}</Text>
        <Text variant="small" color={colors.muted}>{`Spread ${formatSpread(spreadMm)}`}</Text>
      </Line>
      <Text variant="small" color={colors.muted}>
        {instructionFor(kind, division)}
      </Text>
      <View>
        {verdicts
          .filter(({ row }) => rows.indexOf(row) < rowsShown)
          .map((verdict) => (
            <ReadingRow
              key={verdict.row.index}
              {...verdict}
              {...shared}
              isFocused={verdict.row === focusedRow}
              isLast={verdict.row === rows.at(-1)}
            />
          ))}
      </View>
    </Stack>
  );
}
