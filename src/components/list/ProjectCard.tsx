import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, layout, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useStoredProject } from '../../context/ProjectsContext';
import { useWords } from '../../context/WordsContext';
import { auditOf } from '../../utils/project/projectAudit';
import { formatDateTime } from '../../utils/text';
import { StatusBadge } from '../audit/StatusBadge';
import { CardActions } from './CardActions';

type Props = { id: string; onOpen: (projectId: string) => void };

export function ProjectCard({ id, onOpen }: Props): ReactElement | null {
  const { t } = useWords();
  const project = useStoredProject(id);
  if (!project) return null;
  const { name, division, circumferenceMm, stage, updatedAt } = project;
  return (
    <Card testID="project-card" style={styles.card}>
      <Touchable onPress={() => onOpen(id)} style={styles.summary}>
        <Row wraps style={layout.spread}>
          <Text variant="heading" role="none">
            {name}
          </Text>
          <StatusBadge status={auditOf(project).status} />
        </Row>
        <Text>
          {t('projects.card.facts', { division, circumferenceMm, stage: t(`projects.stage.${stage}`) })}
        </Text>
        <Text variant="small" color={colors.muted}>
          {t('projects.card.edited', { date: formatDateTime(updatedAt) })}
        </Text>
      </Touchable>
      <CardActions project={project} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { padding: space.lg, gap: space.xs },
});
