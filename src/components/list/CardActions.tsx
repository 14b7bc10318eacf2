import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { layout, Row } from '../../../components/Layout';
import { space } from '../../../components/theme';
import { useWidthClass } from '../../../components/useWidthClass';
import { useProjectStore } from '../../context/ProjectsContext';
import { useServices } from '../../context/ServicesContext';
import { useWords } from '../../context/WordsContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useHandOff } from '../../hooks/useHandOff';
import { useEdit } from '../../hooks/useProject';
import { writeBackup } from '../../utils/backup/writeBackup';
import { fileNameFor } from '../../utils/fileName';
import { duplicateProject, now, setFields } from '../../utils/project/edits';
import type { Project } from '../../utils/project/schema';
import type { Anchor, Outcome } from '../../utils/services';
import { toDocument } from '../../utils/storage/document';
import { ShareButton } from '../ShareButton';

export function CardActions({ project }: { project: Project }): ReactElement {
  const { id, name, archived } = project;
  const { t } = useWords();
  const projectStore = useProjectStore();
  const attempt = useAttempt();
  const edit = useEdit(id);

  const { share } = useServices();
  const handOff = useHandOff();
  const isCompact = useWidthClass() === 'compact';

  const shareOne = (anchor?: Anchor): Promise<Outcome> =>
    handOff(() => share({ ...writeBackup([project], now()), name: fileNameFor(name, 'json') }, anchor));

  function duplicate(): void {
    const copy = duplicateProject(project, t('common.copySuffix'));
    void attempt(projectStore.add(copy), { message: t('projects.card.duplicated', { name: copy.name }) });
  }

  const toggleArchived = (): Promise<boolean> =>
    edit(setFields({ archived: !archived }), {
      message: t(archived ? 'projects.card.unarchived' : 'projects.card.archived', { name }),
      undo: () => setFields({ archived }),
    });

  const remove = (): Promise<boolean> =>
    attempt(projectStore.remove(id), {
      message: t('common.deleted', { name }),
      undo: () => projectStore.restore(id, toDocument(project)),
    });

  return (
    <Row wraps gap="xs" style={[layout.ruled, styles.actions]}>
      <Button label={t('common.duplicate')} icon="copy-outline" kind="quiet" isOneShot onPress={duplicate} />
      <Button
        label={t(archived ? 'projects.card.unarchive' : 'projects.card.archive')}
        icon="archive-outline"
        kind="quiet"
        isOneShot
        onPress={toggleArchived}
      />
      <ShareButton
        testID="project-share"
        label={t('projects.card.share')}
        kind="quiet"
        iconOnly={isCompact}
        onShare={shareOne}
      />
      <ConfirmButton
        label={t('common.delete')}
        iconOnly={isCompact}
        style={layout.pushedRight}
        question={t('common.deleteQuestion', { name })}
        consequence={t('projects.card.deleteConsequence')}
        onConfirm={remove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: space.sm } });
