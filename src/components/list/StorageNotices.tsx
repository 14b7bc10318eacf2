import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { layout, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useProjectsState, useProjectStore } from '../../context/ProjectsContext';
import { useServices } from '../../context/ServicesContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useHandOff } from '../../hooks/useHandOff';
import { fileNameFor } from '../../utils/fileName';
import type { DamagedProject } from '../../utils/storage/repository';
import { firstCharacters, utf8Bytes } from '../../utils/text';
import { ShareButton } from '../ShareButton';

function DamagedNotice({ id, text }: DamagedProject): ReactElement {
  const projectStore = useProjectStore();
  const { share } = useServices();
  const attempt = useAttempt();
  const handOff = useHandOff();
  const name = /"name":"([^"]{1,60})"/.exec(text ?? '')?.[1];
  const file = { name: fileNameFor(`damaged ${id}`, 'txt'), mimeType: 'text/plain' };
  return (
    <Notice
      tone="fail"
      title="A project is damaged and cannot be opened"
      message={`${name ? `“${name}”` : `Project ${firstCharacters(id, 8)}`} is left exactly as it is. Backups leave it out.`}
    >
      <Row wraps style={layout.spread}>
        {text !== null && (
          <ShareButton
            label="Export raw text"
            onShare={(anchor) => handOff(() => share({ ...file, bytes: utf8Bytes(text) }, anchor))}
          />
        )}
        <ConfirmButton
          label="Delete"
          question="Delete the damaged project?"
          consequence="Whatever could still be recovered from it is lost."
          onConfirm={() => attempt(projectStore.remove(id))}
        />
      </Row>
    </Notice>
  );
}

/** These stay for as long as their cause does, so that unreadable data never looks like an empty app. */
export function StorageNotices(): ReactElement {
  const projectStore = useProjectStore();
  const damaged = useProjectsState((state) => state.damaged);
  const reason = useProjectsState((state) => (state.status === 'unreadable' ? state.reason : null));
  return (
    <>
      {reason !== null && (
        <Notice
          tone="fail"
          title="Your projects cannot be listed"
          message={`Nothing was changed. Export and Import wait until they can. ${reason}`}
        >
          <Button label="Try again" style={layout.start} onPress={() => projectStore.reload()} />
        </Notice>
      )}
      {damaged.map((project) => (
        <DamagedNotice key={project.id} {...project} />
      ))}
    </>
  );
}
