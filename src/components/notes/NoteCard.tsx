import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { Card, layout, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useOpenEdit } from '../../hooks/useProject';
import { deleteChild, restoreChild } from '../../utils/project/childEdits';
import type { Note } from '../../utils/project/schema';

/** Without `onEdit`, another note is being edited. */
export function NoteCard({ note, onEdit }: { note: Note; onEdit?: () => void }): ReactElement {
  const { t, dateTime } = useWords();
  const edit = useOpenEdit();
  const remove = (): Promise<boolean> =>
    edit(deleteChild('notes', note.id), {
      message: t('notes.deleted'),
      undo: (before) => restoreChild('notes', note.id, before),
    });
  return (
    <Card testID="note">
      <Text variant="small" color={colors.muted}>
        {dateTime(note.createdAt)}
      </Text>
      <Text selectable>{note.text}</Text>
      <Row wraps style={layout.spread}>
        <Button
          label={t('notes.edit')}
          icon="create-outline"
          kind="quiet"
          disabled={!onEdit}
          onPress={() => onEdit?.()}
        />
        <ConfirmButton label={t('common.delete')} question={t('notes.deleteQuestion')} onConfirm={remove} />
      </Row>
    </Card>
  );
}
