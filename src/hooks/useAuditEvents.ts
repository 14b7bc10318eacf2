import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { isBefore } from '../utils/project/edits';
import { auditOf } from '../utils/project/projectAudit';
import { useOpenProject } from './useProject';

/** Ticks on Complete and on a new outlier, and offers the Audited stage when an edit completes the audit. */
export function useAuditEvents(): { isOffering: boolean; endOffer: () => void } {
  const { tick } = useServices();
  const audit = useOpenProject(auditOf);
  const isEarly = useOpenProject((project) => isBefore(project.stage, 'Audited'));
  const [offer, setOffer] = useState({ status: audit.status, isOpen: false });
  if (offer.status !== audit.status)
    setOffer({ status: audit.status, isOpen: audit.status === 'Complete' && isEarly });
  else if (offer.isOpen && !isEarly) setOffer({ ...offer, isOpen: false });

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
