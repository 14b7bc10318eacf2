import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { layout, Stack } from '../../../components/Layout';
import { space } from '../../../components/theme';
import type { Project } from '../../utils/project/schema';
import { ProjectCard } from './ProjectCard';
import { StorageNotices } from './StorageNotices';

type Props = { projects: readonly Project[]; hasNotices: boolean; onOpen: (projectId: string) => void };

export function CardList({ projects, hasNotices, onOpen }: Props): ReactElement {
  return (
    <FlatList
      data={projects}
      keyExtractor={(project) => project.id}
      renderItem={({ item }) => <ProjectCard project={item} onOpen={onOpen} />}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={[layout.column, styles.cards]}
      ListHeaderComponent={
        hasNotices ? (
          <Stack>
            <StorageNotices />
          </Stack>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md, paddingBottom: space.lg } });
