import { useEffect, useRef, type ReactElement } from 'react';
import { announce } from '../../../components/announce';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import type { Audit } from '../../utils/audit/evaluate';
import { plural } from '../../utils/text';
import { StatusBadge } from './StatusBadge';

export const formatSpread = (spreadMm: number | null): string =>
  spreadMm === null ? '–' : `${spreadMm.toFixed(1)} mm`;

export function AuditSummary({ audit, toleranceMm }: { audit: Audit; toleranceMm: number }): ReactElement {
  const { status, missing, outliers, largestSpreadMm } = audit;
  const announced = useRef(status);
  useEffect(() => {
    if (announced.current !== status) announce(`Audit ${status}`);
    announced.current = status;
  }, [status]);
  return (
    <Stack testID="audit-summary" gap="xs">
      <Row wraps aria-live="polite">
        <StatusBadge testID="audit-status" status={status} />
        <Text variant="small" color={colors.muted} isFixed>{`±${toleranceMm} mm`}</Text>
      </Row>
      <Text variant="small" isFixed>
        {`${missing} missing · `}
        <Text
          variant={outliers > 0 ? 'label' : 'small'}
          color={outliers > 0 ? colors.fail : colors.ink}
          isFixed
        >
          {plural(outliers, 'outlier')}
        </Text>
        {` · largest\u00A0spread\u00A0${formatSpread(largestSpreadMm).replace(' ', '\u00A0')}`}
      </Text>
    </Stack>
  );
}
