import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { Card, layout, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useProjectStore } from '../../context/ProjectsContext';
import { useAttempt } from '../../hooks/useAttempt';
import { duplicateProject, setFields } from '../../utils/project/edits';
import { auditOf } from '../../utils/project/projectAudit';
import type { Project } from '../../utils/project/schema';
import { formatDateTime } from '../../utils/text';
import { StatusBadge } from '../audit/StatusBadge';

type Props = { project: Project; onOpen: (projectId: string) => void };

export const ProjectCard = memo(function ProjectCard({ project, onOpen }: Props): ReactElement {
  const { id, name, division, circumferenceMm, stage, archived, updatedAt } = project;
  const projectStore = useProjectStore();
  const attempt = useAttempt();
  return (
    <Card testID="project-card" style={styles.card}>
      <Touchable onPress={() => onOpen(id)} style={styles.summary}>
        <Row wraps style={layout.spread}>
          <Text variant="heading" role="none">
            {name}
          </Text>
          <StatusBadge status={auditOf(project).status} />
        </Row>
        <Text>{`${division} · ${circumferenceMm} mm · ${stage}`}</Text>
        <Text variant="small" color={colors.muted}>{`Edited ${formatDateTime(updatedAt)}`}</Text>
      </Touchable>
      <Row wraps gap="xs" style={[layout.ruled, styles.actions]}>
        <Button
          label="Duplicate"
          icon="copy-outline"
          kind="quiet"
          onPress={() => attempt(projectStore.add(duplicateProject(project, ' copy')))}
        />
        <Button
          label={archived ? 'Unarchive' : 'Archive'}
          icon="archive-outline"
          kind="quiet"
          onPress={() => attempt(projectStore.edit(id, setFields({ archived: !archived })))}
        />
        <ConfirmButton
          label="Delete"
          style={layout.pushedRight}
          question={`Delete “${name}”?`}
          consequence="Its audit, checklist, colorways and notes go with it. This cannot be undone."
          onConfirm={() => attempt(projectStore.remove(id))}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { padding: space.lg, gap: space.xs },
  actions: { paddingHorizontal: space.sm },
});
