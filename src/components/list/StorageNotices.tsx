import type { ReactElement } from 'react';
import { useIsAtRisk } from '../../hooks/useIsAtRisk';
import { AtRiskNotice } from '../storage/AtRiskNotice';
import { HiddenDataNotices } from '../storage/HiddenDataNotices';

/** Renders nothing while storage is sound. */
export function StorageNotices(): ReactElement {
  const isAtRisk = useIsAtRisk();
  return (
    <>
      <HiddenDataNotices />
      {isAtRisk && <AtRiskNotice />}
    </>
  );
}
