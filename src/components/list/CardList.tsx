import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { layout, Stack } from '../../../components/Layout';
import { space } from '../../../components/theme';
import { ProjectCard } from './ProjectCard';
import { StorageNotices } from './StorageNotices';

type Props = { ids: readonly string[]; onOpen: (projectId: string) => void };

export function CardList({ ids, onOpen }: Props): ReactElement {
  const list = useRef<FlatList<string>>(null);
  const [newest] = ids;
  // Whatever was just added, copied or brought back is the newest, so this shows the result.
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [newest]);
  return (
    <FlatList
      ref={list}
      data={ids}
      keyExtractor={(id) => id}
      renderItem={({ item }) => <ProjectCard id={item} onOpen={onOpen} />}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={[layout.column, styles.cards]}
      ListHeaderComponent={
        <Stack>
          <StorageNotices />
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md, paddingBottom: space.lg } });
