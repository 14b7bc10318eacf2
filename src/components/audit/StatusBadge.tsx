import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import type { AuditStatus } from '../../utils/audit/evaluate';

const LOOKS = {
  Incomplete: { tone: 'neutral', icon: 'ellipsis-horizontal-circle-outline' },
  Failing: { tone: 'fail' },
  Complete: { tone: 'pass' },
} as const;

export const StatusBadge = ({ status, testID }: { status: AuditStatus; testID?: string }): ReactElement => (
  <Badge testID={testID} label={status} {...LOOKS[status]} />
);
