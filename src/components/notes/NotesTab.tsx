import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { Card, layout, Row } from '../../../components/Layout';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useOpenEdit, useOpenProject } from '../../hooks/useProject';
import { deleteChild } from '../../utils/project/childEdits';
import type { Note } from '../../utils/project/schema';
import { formatDateTime } from '../../utils/text';
import { NoteEditor } from './NoteEditor';

export function NotesTab(): ReactElement {
  const project = useOpenProject((open) => open);
  const edit = useOpenEdit();
  // The editor holds its own copy of the note, so a deletion in another window cannot take the typing with it.
  const [editing, setEditing] = useState<{ note?: Note } | null>(null);
  const notes = [...project.notes]
    .reverse()
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  return (
    <ScrollPane>
      {editing ? (
        <NoteEditor note={editing.note} onClose={() => setEditing(null)} />
      ) : (
        <Button
          label="Add note"
          icon="add"
          kind="primary"
          style={layout.start}
          onPress={() => setEditing({})}
        />
      )}
      {notes.length === 0 && !editing && (
        <Text color={colors.muted}>No notes yet. Keep threads, tensions and lessons here.</Text>
      )}
      {notes
        .filter((note) => note.id !== editing?.note?.id)
        .map((note) => (
          <Card key={note.id} testID="note">
            <Text variant="small" color={colors.muted}>
              {formatDateTime(note.createdAt)}
            </Text>
            <Text selectable>{note.text}</Text>
            <Row wraps style={layout.spread}>
              <Button
                label="Edit"
                icon="create-outline"
                kind="quiet"
                disabled={editing !== null}
                onPress={() => setEditing({ note })}
              />
              <ConfirmButton
                label="Delete"
                question="Delete this note?"
                consequence="This cannot be undone."
                onConfirm={() => edit(deleteChild('notes', note.id))}
              />
            </Row>
          </Card>
        ))}
    </ScrollPane>
  );
}
