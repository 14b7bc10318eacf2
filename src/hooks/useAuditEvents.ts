import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { STAGES } from '../utils/project/enums';
import { auditOf } from '../utils/project/projectAudit';
import type { Project } from '../utils/project/schema';

/** Ticks on Complete and on a new outlier, and offers the Audited stage when an edit completes the audit. */
export function useAuditEvents(project: Project): { isOffering: boolean; endOffer: () => void } {
  const { tick } = useServices();
  const audit = auditOf(project);
  const [offer, setOffer] = useState({ status: audit.status, isOpen: false });
  if (offer.status !== audit.status) {
    const isEarlier = STAGES.indexOf(project.stage) < STAGES.indexOf('Audited');
    setOffer({ status: audit.status, isOpen: audit.status === 'Complete' && isEarlier });
  }

  const previous = useRef(audit);
  useEffect(() => {
    const before = previous.current;
    previous.current = audit;
    if (audit.status === 'Complete' && before.status !== 'Complete') tick('complete');
    else if (audit.verdicts.some((verdict, at) => verdict.isOutlier && !before.verdicts[at]?.isOutlier))
      tick('outlier');
  }, [audit, tick]);

  return { isOffering: offer.isOpen, endOffer: () => setOffer({ ...offer, isOpen: false }) };
}
