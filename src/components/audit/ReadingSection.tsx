import type { ReactElement } from 'react';
import { Box } from '../../../components/Box';
import { layout, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import type { AuditDesk } from '../../hooks/useAuditDesk';
import type { FocusChain } from '../../hooks/useFocusChain';
import { useDivision } from '../../hooks/useProject';
import type { Section } from '../../utils/audit/evaluate';
import type { RowKind } from '../../utils/divisions/definition';
import type { Check } from '../../utils/project/checks';
import { ReadingRow, RowRoom } from './ReadingRow';

type Props = Section & {
  outdated: readonly Check[];
  isMounted: (check: Check) => boolean;
  desk: AuditDesk;
  chain: FocusChain;
};

export function ReadingSection({
  kind,
  verdicts,
  spreadMm,
  outdated,
  isMounted,
  desk,
  chain,
}: Props): ReactElement {
  const { t } = useWords();
  const { rows, wording } = useDivision();
  const isOptional = !verdicts[0].row.isRequired;
  const notes = [isOptional && t('audit.optional'), spreadMm !== null && t('audit.spread', { spreadMm })];
  return (
    <Stack gap="xs" style={layout.layer}>
      <Row wraps style={layout.spread}>
        <Text variant="heading">{t(`audit.section.${kind}.title`)}</Text>
        <Text variant="small" color={colors.muted}>
          {notes.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <Text variant="small" color={colors.muted}>
        {t([`audit.how.${kind}_${wording}` as `audit.how.${RowKind}`, `audit.how.${kind}`])}
      </Text>
      <Box style={layout.list}>
        {verdicts.map(({ row, ...verdict }) =>
          isMounted(row) ? (
            <ReadingRow
              key={row.index}
              row={row}
              {...verdict}
              isOutdated={outdated.includes(row)}
              isLast={row === rows.at(-1)}
              desk={desk}
              chain={chain}
            />
          ) : (
            <RowRoom key={row.index} />
          ),
        )}
      </Box>
    </Stack>
  );
}
