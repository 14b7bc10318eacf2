import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import type { AuditDesk } from '../../hooks/useAuditDesk';
import type { FocusChain } from '../../hooks/useFocusChain';
import { useDivision, useOpenProject } from '../../hooks/useProject';
import type { AuditRow, RowKind } from '../../utils/divisions/definition';
import { rowsOfKind } from '../../utils/divisions/rows';
import { auditOf } from '../../utils/project/projectAudit';
import { ReadingRow, RowRoom } from './ReadingRow';

type Props = { kind: RowKind; isMounted: (row: AuditRow) => boolean; desk: AuditDesk; chain: FocusChain };

function Spread({ kind }: { kind: RowKind }): ReactElement {
  const { t } = useWords();
  const spreadMm = useOpenProject(
    (project) => auditOf(project).sections.find((section) => section.kind === kind)?.spreadMm ?? null,
  );
  const isOptional = !rowsOfKind(useDivision(), kind)[0]?.isRequired;
  const notes = [isOptional && t('audit.optional'), spreadMm !== null && t('audit.spread', { spreadMm })];
  return (
    <Text variant="small" color={colors.muted}>
      {notes.filter(Boolean).join(' · ')}
    </Text>
  );
}

export function ReadingSection({ kind, isMounted, desk, chain }: Props): ReactElement {
  const { t } = useWords();
  const division = useDivision();
  const { rows, wording } = division;
  return (
    <Stack gap="xs">
      <Row wraps style={layout.spread}>
        <Text variant="heading">{t(`audit.section.${kind}.title`)}</Text>
        <Spread kind={kind} />
      </Row>
      <Text variant="small" color={colors.muted}>
        {t([`audit.how.${kind}_${wording}` as `audit.how.${RowKind}`, `audit.how.${kind}`])}
      </Text>
      <View>
        {rowsOfKind(division, kind).map((row) =>
          isMounted(row) ? (
            <ReadingRow key={row.index} row={row} isLast={row === rows.at(-1)} desk={desk} chain={chain} />
          ) : (
            <RowRoom key={row.index} />
          ),
        )}
      </View>
    </Stack>
  );
}
