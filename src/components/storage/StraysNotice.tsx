import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { layout, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useProjectStore } from '../../context/ProjectsContext';
import { useServices } from '../../context/ServicesContext';
import { useWords } from '../../context/WordsContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useHandOff } from '../../hooks/useHandOff';
import { writeBackup } from '../../utils/backup/writeBackup';
import { now } from '../../utils/project/edits';
import type { OutgoingFile } from '../../utils/services';
import { nameIn, projectsIn } from '../../utils/storage/document';
import type { KeyedDocument } from '../../utils/storage/documentReader';
import { fitBeside } from '../../utils/storage/newcomers';
import { rawTextOf } from '../../utils/storage/rawText';
import { joined } from '../../utils/words/names';
import { ShareButton } from '../ShareButton';
import { RawExportButton } from './RawExportButton';

const MOST_NAMES = 5;

export function StraysNotice({ strays }: { strays: readonly KeyedDocument[] }): ReactElement {
  const words = useWords();
  const { t } = words;
  const projectStore = useProjectStore();
  const { share, store } = useServices();
  const attempt = useAttempt();
  const handOff = useHandOff();
  const suffix = t('storage.strays.copySuffix');
  const names = strays.slice(0, MOST_NAMES).map((stray) => t('storage.strays.name', { name: nameIn(stray) }));
  const more =
    strays.length > MOST_NAMES ? [t('storage.strays.more', { count: strays.length - MOST_NAMES })] : [];
  const deletable = strays.filter(({ state }) => state !== 'newer').map(({ key }) => key);
  const backupFile = (): OutgoingFile =>
    writeBackup(fitBeside([], projectsIn(strays), suffix), now(), 'found');
  return (
    <Notice
      tone="caution"
      title={t('storage.strays.title', { count: strays.length })}
      message={t('storage.strays.message', { names: joined([...names, ...more], words) })}
    >
      <Row wraps>
        <Button
          label={t('storage.strays.adopt')}
          kind="primary"
          isOneShot
          onPress={() => attempt(projectStore.adoptStrays(suffix), { message: t('storage.strays.adopted') })}
        />
        {strays.every(({ state }) => state === 'whole') ? (
          <ShareButton
            label={t('storage.strays.export')}
            onShare={(anchor) => handOff(() => share(backupFile(), anchor))}
          />
        ) : (
          <RawExportButton fileTitle="storage" read={() => rawTextOf(store)} />
        )}
        {deletable.length > 0 && (
          <ConfirmButton
            label={t('common.delete')}
            style={layout.pushedRight}
            question={t('storage.strays.question', { count: deletable.length })}
            consequence={t('storage.strays.consequence')}
            onConfirm={() => attempt(projectStore.deleteStrays(deletable))}
          />
        )}
      </Row>
    </Notice>
  );
}
