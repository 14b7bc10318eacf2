import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, layout, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useStoredProject } from '../../context/ProjectsContext';
import { useWords } from '../../context/WordsContext';
import { ballColorsOf, chosenColorway } from '../../utils/project/ballColors';
import { auditOf } from '../../utils/project/projectAudit';
import { StatusBadge } from '../audit/StatusBadge';
import { DivisionPicture } from '../globe/DivisionPicture';
import { CardActions } from './CardActions';

type Props = { id: string; onOpen: (projectId: string) => void };

export function ProjectCard({ id, onOpen }: Props): ReactElement | null {
  const { t, dateTime } = useWords();
  // The card lies under its open project, whose edits should not wait for it.
  const project = useDeferredValue(useStoredProject(id));
  if (!project) return null;
  const { name, division, circumferenceMm, stage, updatedAt } = project;
  return (
    <Card testID="project-card" style={styles.card}>
      <Touchable onPress={() => onOpen(id)} style={[layout.row, styles.summary]}>
        <DivisionPicture code={division} size={64} {...ballColorsOf(chosenColorway(project)?.slots ?? [])} />
        <Stack gap="xs" style={layout.fill}>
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
            {t('projects.card.edited', { date: dateTime(updatedAt) })}
          </Text>
        </Stack>
      </Touchable>
      <CardActions project={project} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { padding: space.lg, gap: space.md },
});
