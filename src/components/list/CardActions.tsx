import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { layout, Row } from '../../../components/Layout';
import { space } from '../../../components/theme';
import { useProjectStore } from '../../context/ProjectsContext';
import { useWords } from '../../context/WordsContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useEdit } from '../../hooks/useProject';
import { duplicateProject, setFields } from '../../utils/project/edits';
import type { Project } from '../../utils/project/schema';

export function CardActions({ project }: { project: Project }): ReactElement {
  const { id, name, archived } = project;
  const { t } = useWords();
  const projectStore = useProjectStore();
  const attempt = useAttempt();
  const edit = useEdit(id);

  function duplicate(): void {
    const copy = duplicateProject(project, t('projects.card.copySuffix'));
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
      undo: () => projectStore.add(project),
    });

  return (
    <Row wraps gap="xs" style={[layout.ruled, styles.actions]}>
      <Button
        label={t('projects.card.duplicate')}
        icon="copy-outline"
        kind="quiet"
        isOneShot
        onPress={duplicate}
      />
      <Button
        label={t(archived ? 'projects.card.unarchive' : 'projects.card.archive')}
        icon="archive-outline"
        kind="quiet"
        isOneShot
        onPress={toggleArchived}
      />
      <ConfirmButton
        label={t('common.delete')}
        style={layout.pushedRight}
        question={t('common.deleteQuestion', { name })}
        consequence={t('projects.card.deleteConsequence')}
        onConfirm={remove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: space.sm } });
