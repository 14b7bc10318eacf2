import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { layout, Row } from '../../../components/Layout';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useProjectStore, useProjectsState } from '../../context/ProjectsContext';
import type { Project } from '../../utils/project/schema';
import { CardList } from './CardList';
import { EmptyList } from './EmptyList';
import { StorageNotices } from './StorageNotices';

type Props = { isLive: boolean; onOpen: (projectId: string) => void; onNew: () => void };

const newestFirst = (a: Project, b: Project): number =>
  Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt);

export function ProjectList({ isLive, onOpen, onNew }: Props): ReactElement | null {
  const projectStore = useProjectStore();
  // Hidden behind a project, the list ignores edits, so that saving costs the same however long it is.
  useProjectsState((state) => isLive && state);
  const { status, projects, damaged } = projectStore.getState();
  const [showsArchived, setShowsArchived] = useState(false);
  const shown = useMemo(
    () => projects.filter((project) => project.archived === showsArchived).sort(newestFirst),
    [projects, showsArchived],
  );
  if (status === 'loading') return null;

  const isTrulyEmpty = status === 'ready' && (damaged.length === 0 || showsArchived);
  return (
    <>
      <Row wraps style={[layout.column, styles.toolbar]}>
        <Touchable
          testID="archived-toggle"
          role="checkbox"
          aria-checked={showsArchived}
          onPress={() => setShowsArchived(!showsArchived)}
          style={[layout.row, styles.toggle]}
        >
          <Icon name={showsArchived ? 'checkbox' : 'square-outline'} size={24} />
          <Text color={colors.indigo} isFixed>
            Archived
          </Text>
        </Touchable>
        <Button testID="project-new" label="New project" icon="add" kind="primary" isFixed onPress={onNew} />
      </Row>
      {shown.length === 0 ? (
        <ScrollPane label="Projects">
          <StorageNotices />
          {isTrulyEmpty && <EmptyList showsArchived={showsArchived} hasOthers={projects.length > 0} />}
        </ScrollPane>
      ) : (
        <CardList projects={shown} hasNotices={damaged.length > 0} onOpen={onOpen} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between', paddingVertical: space.md },
  toggle: { gap: space.sm },
});
