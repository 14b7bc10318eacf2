import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useWords } from '../../context/WordsContext';
import type { AuditDesk } from '../../hooks/useAuditDesk';
import { useGlobeCamera } from '../../hooks/useGlobeCamera';
import { useDivision, useOpenProject } from '../../hooks/useProject';
import type { Finding } from '../../utils/audit/findings';
import { auditScene, focusOf, viewpointOf } from '../../utils/globe/auditScene';
import { auditOf } from '../../utils/project/projectAudit';
import { Globe } from '../globe/Globe';

export function AuditGlobe({
  desk,
  findings,
}: {
  desk: AuditDesk;
  findings: readonly Finding[];
}): ReactElement {
  const { t } = useWords();
  const division = useDivision();
  // A row's verdict does not wait for the ball.
  const verdicts = useDeferredValue(useOpenProject((project) => auditOf(project).verdicts));
  const focus = useDeferredValue(useStore(desk.state, (state) => state.focus));
  // With nothing in hand, the ball turns to what has to be mended.
  const shown = focus ?? (findings.length > 0 ? focusOf(findings[0], division) : null);
  const camera = useGlobeCamera(shown ? viewpointOf(shown, division) : undefined);
  // Asking for the same place again undoes a drag.
  useEffect(() => {
    if (shown) camera.face(viewpointOf(shown, division));
  }, [camera, shown, division]);
  return (
    <Globe
      testID="audit-globe"
      scene={auditScene(division, verdicts, findings, shown)}
      camera={camera}
      description={t('audit.globe')}
    />
  );
}
