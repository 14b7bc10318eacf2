import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, Image, StyleSheet } from 'react-native';
import ball from '../../../assets/ball.png';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { layout, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, READING_WIDTH, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useShelf, useShelfState } from '../../context/ShelfContext';
import type { Project } from '../../utils/project/schema';
import { ProjectCard } from './ProjectCard';
import { StorageNotices } from './StorageNotices';

type Props = { isLive: boolean; onOpen: (projectId: string) => void; onNew: () => void };

const newestFirst = (a: Project, b: Project): number =>
  Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt);

function emptyText(showsArchived: boolean, hasOthers: boolean): readonly [string, string] {
  if (showsArchived) return ['No archived projects', 'Archive a finished ball to keep it out of the way.'];
  if (hasOthers) return ['No active projects', 'Start a new one, or look under Archived.'];
  return ['No projects yet', 'Measure once around your wrapped ball, and see where every pin goes.'];
}

export function ProjectList({ isLive, onOpen, onNew }: Props): ReactElement | null {
  const shelf = useShelf();
  // Hidden behind a project, the list ignores edits, so that saving costs the same however long it is.
  useShelfState((state) => isLive && state);
  const { status, projects, damaged } = shelf.getState();
  const [showsArchived, setShowsArchived] = useState(false);
  const shown = useMemo(
    () => projects.filter((project) => project.archived === showsArchived).sort(newestFirst),
    [projects, showsArchived],
  );
  if (status === 'loading') return null;

  const [emptyTitle, emptyAdvice] = emptyText(showsArchived, projects.length > 0);
  const isTrulyEmpty = status === 'ready' && (damaged.length === 0 || showsArchived);
  return (
    <FlatList
      data={shown}
      keyExtractor={(project) => project.id}
      renderItem={({ item }) => <ProjectCard project={item} onOpen={onOpen} />}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Stack gap="md">
          <Row wraps style={layout.spread}>
            <Touchable
              testID="archived-toggle"
              role="switch"
              aria-checked={showsArchived}
              onPress={() => setShowsArchived(!showsArchived)}
              style={[layout.row, styles.toggle]}
            >
              <Icon name={showsArchived ? 'checkbox' : 'square-outline'} size={24} />
              <Text color={colors.indigo}>Archived</Text>
            </Touchable>
            <Button testID="project-new" label="New project" icon="add" kind="primary" onPress={onNew} />
          </Row>
          <StorageNotices />
        </Stack>
      }
      ListEmptyComponent={
        isTrulyEmpty ? (
          <Stack style={styles.empty}>
            <Image aria-hidden source={ball} style={styles.ball} />
            <Text variant="title" style={styles.centered}>
              {emptyTitle}
            </Text>
            <Text color={colors.muted} style={styles.centered}>
              {emptyAdvice}
            </Text>
          </Stack>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', padding: space.lg, gap: space.md },
  toggle: { gap: space.sm },
  empty: { alignItems: 'center', paddingVertical: 2 * space.xl },
  ball: { width: 192, height: 192 },
  centered: { textAlign: 'center' },
});
