import { useEffect, useRef, type ReactElement } from 'react';
import { announce } from '../../../components/announce';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useOpenProject } from '../../hooks/useProject';
import { auditOf } from '../../utils/project/projectAudit';
import { StatusBadge } from './StatusBadge';

export function AuditSummary(): ReactElement {
  const { t } = useWords();
  const { status, missing, outliers, largestSpreadMm, readings } = useOpenProject(auditOf);
  const announced = useRef(status);
  useEffect(() => {
    if (announced.current !== status)
      announce(t('audit.announcement', { status: t(`audit.status.${status}`) }));
    announced.current = status;
  }, [status, t]);
  return (
    <Stack testID="audit-summary" gap="xs">
      <Row wraps gap="xs" aria-live="polite">
        <StatusBadge testID="audit-status" status={status} />
        <Text variant="small" color={colors.muted} isFixed>
          {t('audit.tolerance', { toleranceMm: readings.toleranceMm })}
        </Text>
      </Row>
      <Text variant="small" isFixed>
        {`${t('audit.missing', { count: missing })} · `}
        <Text
          variant={outliers > 0 ? 'label' : 'small'}
          color={outliers > 0 ? colors.fail : colors.ink}
          isFixed
        >
          {t('audit.outliers', { count: outliers })}
        </Text>
        {largestSpreadMm !== null && ` · ${t('audit.largestSpread', { spreadMm: largestSpreadMm })}`}
      </Text>
    </Stack>
  );
}
