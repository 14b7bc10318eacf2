import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { layout, Row } from '../../../components/Layout';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useProjectsState } from '../../context/ProjectsContext';
import { useWords } from '../../context/WordsContext';
import { useHasHiddenData } from '../../hooks/useHasHiddenData';
import { listedIds } from '../../utils/project/listedIds';
import { CardList } from './CardList';
import { EmptyList } from './EmptyList';
import { StorageNotices } from './StorageNotices';

type Props = { onOpen: (projectId: string) => void; onNew: () => void };

export function ProjectList({ onOpen, onNew }: Props): ReactElement | null {
  const { t } = useWords();
  const [showsArchived, setShowsArchived] = useState(false);
  const ids = useProjectsState(useShallow((state) => listedIds(state.projects, showsArchived)));
  const isLoading = useProjectsState((state) => state.status === 'loading');
  const hasProjects = useProjectsState((state) => state.projects.length > 0);
  const hasHiddenData = useHasHiddenData();
  if (isLoading) return null;

  const startNew = (): void => {
    // A new project is not archived, and should be in sight on the way back.
    setShowsArchived(false);
    onNew();
  };
  const emptiness = showsArchived ? 'archived' : hasProjects ? 'active' : 'none';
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
            {t('projects.archived')}
          </Text>
        </Touchable>
        <Button
          testID="project-new"
          label={t('projects.new')}
          icon="add"
          kind="primary"
          isFixed
          onPress={startNew}
        />
      </Row>
      {ids.length === 0 ? (
        <ScrollPane label={t('projects.title')}>
          <StorageNotices />
          {(hasProjects || !hasHiddenData) && <EmptyList kind={emptiness} />}
        </ScrollPane>
      ) : (
        <CardList ids={ids} onOpen={onOpen} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between', paddingVertical: space.md },
  toggle: { gap: space.sm },
});
