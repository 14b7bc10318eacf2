import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { useWords } from '../../context/WordsContext';
import type { AuditStatus } from '../../utils/audit/evaluate';

const LOOKS = {
  Incomplete: { tone: 'neutral', icon: 'ellipsis-horizontal-circle-outline' },
  Failing: { tone: 'fail' },
  Complete: { tone: 'pass' },
} as const;

export function StatusBadge({ status, testID }: { status: AuditStatus; testID?: string }): ReactElement {
  const { t } = useWords();
  return <Badge testID={testID} label={t(`audit.status.${status}`)} {...LOOKS[status]} />;
}
