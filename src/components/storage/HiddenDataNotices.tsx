import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useProjectsState, useProjectStore } from '../../context/ProjectsContext';
import { useServices } from '../../context/ServicesContext';
import { useWords } from '../../context/WordsContext';
import { rawTextOf } from '../../utils/storage/rawText';
import { describeFailure } from '../../utils/words/failure';
import { DamagedNotice, NewerNotice } from './DocumentNotices';
import { RawExportButton } from './RawExportButton';
import { StraysNotice } from './StraysNotice';

function UnlistedNotice({ failure }: { failure: unknown }): ReactElement {
  const words = useWords();
  const { t } = words;
  const projectStore = useProjectStore();
  const { store } = useServices();
  return (
    <Notice
      tone="fail"
      title={t('storage.unlisted.title')}
      message={t('storage.unlisted.message', { reason: describeFailure(failure, words) })}
    >
      <Row wraps>
        <Button label={t('storage.unlisted.tryAgain')} onPress={() => projectStore.reload()} />
        <RawExportButton fileTitle="storage" read={() => rawTextOf(store)} />
      </Row>
    </Notice>
  );
}

/** These stay for as long as their cause does, so that unreadable data never looks like an empty app. */
export function HiddenDataNotices(): ReactElement {
  const unreadable = useProjectsState((state) => state.status === 'unreadable' && state);
  const damaged = useProjectsState((state) => state.damaged);
  const newer = useProjectsState((state) => state.newer);
  const strays = useProjectsState((state) => state.strays);
  return (
    <>
      {unreadable && <UnlistedNotice failure={unreadable.failure} />}
      {strays.length > 0 && <StraysNotice strays={strays} />}
      {newer.map((stored) => (
        <NewerNotice key={stored.id} stored={stored} />
      ))}
      {damaged.map((stored) => (
        <DamagedNotice key={stored.id} stored={stored} />
      ))}
    </>
  );
}
