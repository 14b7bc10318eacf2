import type { ReactElement } from 'react';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { layout, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useProjectStore } from '../../context/ProjectsContext';
import { useWords } from '../../context/WordsContext';
import { useAttempt } from '../../hooks/useAttempt';
import { nameIn, type StoredDocument } from '../../utils/storage/document';
import { RawExportButton } from './RawExportButton';

type Props = { stored: StoredDocument };

export function DamagedNotice({ stored }: Props): ReactElement {
  const { t } = useWords();
  const projectStore = useProjectStore();
  const attempt = useAttempt();
  const { id, text } = stored;
  const name = nameIn(stored);
  const remove = (): Promise<boolean> =>
    attempt(projectStore.remove(id), {
      message: t('common.deleted', { name }),
      undo: text === null ? undefined : () => projectStore.restore(id, text),
    });
  return (
    <Notice tone="fail" title={t('storage.damaged.title')} message={t('storage.damaged.message', { name })}>
      <Row wraps style={layout.spread}>
        {text !== null && <RawExportButton fileTitle={`damaged ${id}`} read={() => text} />}
        <ConfirmButton
          label={t('common.delete')}
          question={t('storage.damaged.question')}
          consequence={t('storage.damaged.consequence')}
          onConfirm={remove}
        />
      </Row>
    </Notice>
  );
}

export function NewerNotice({ stored }: Props): ReactElement {
  const { t } = useWords();
  const name = nameIn(stored);
  return (
    <Notice tone="caution" title={t('storage.newer.title', { name })} message={t('storage.newer.message')}>
      <RawExportButton fileTitle={name} read={() => stored.text ?? ''} />
    </Notice>
  );
}
