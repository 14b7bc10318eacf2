import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Offstage } from '../../../components/Offstage';

function BuiltAhead({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactElement {
  const isIdle = useDeferredValue(true, isOpen);
  const [hasFailed, setFailed] = useState(false);
  // A hub that nobody has asked for must not take the list, and the way to a backup, down with it.
  const passOn = ({ error }: FallbackProps): null => {
    if (isOpen) throw error;
    return null;
  };
  return (
    <Offstage isAway={!isOpen}>
      {(isOpen || (isIdle && !hasFailed)) && (
        <ErrorBoundary fallbackRender={passOn} onError={() => setFailed(true)}>
          {children}
        </ErrorBoundary>
      )}
    </Offstage>
  );
}

type Props = { openId: string | null; children: ReactNode };

/**
 * Until a project is open, the hub is built in the background, and then serves whichever one is tapped. It serves
 * only that visit: a jump in a browser's history hands a used hub back as a waiting one, drafts and all.
 */
export function HubVisit({ openId, children }: Props): ReactElement {
  const [visits, setVisits] = useState({ openId, ended: 0 });
  if (visits.openId !== openId) setVisits({ openId, ended: visits.ended + Number(visits.openId !== null) });
  return (
    <BuiltAhead key={visits.ended} isOpen={openId !== null}>
      {children}
    </BuiltAhead>
  );
}
