import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/Layout';
import { ScrollPane } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useOpenProject } from '../../hooks/useProject';
import { upsert } from '../../utils/collections';
import type { Note } from '../../utils/project/schema';
import { NoteCard } from './NoteCard';
import { NoteEditor } from './NoteEditor';

const newestFirst = (notes: readonly Note[]): Note[] =>
  [...notes].reverse().sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

export function NotesTab(): ReactElement {
  const { t } = useWords();
  const stored = useOpenProject((project) => project.notes);
  const [editing, setEditing] = useState<Note | 'new' | null>(null);
  const close = (): void => setEditing(null);
  // The editor holds its own copy of the note, so a deletion in another window cannot take the typing with it.
  const opened = editing === 'new' ? null : editing;
  const notes = newestFirst(opened ? upsert(stored, { id: opened.id }, () => opened) : stored);
  return (
    <ScrollPane>
      {editing === 'new' ? (
        <NoteEditor onClose={close} />
      ) : (
        <Button
          label={t('notes.add')}
          icon="add"
          kind="primary"
          style={layout.start}
          disabled={editing !== null}
          onPress={() => setEditing('new')}
        />
      )}
      {notes.length === 0 && !editing && <Text color={colors.muted}>{t('notes.none')}</Text>}
      {notes.map((note) =>
        note === opened ? (
          <NoteEditor key={note.id} note={note} onClose={close} />
        ) : (
          <NoteCard key={note.id} note={note} onEdit={editing ? undefined : () => setEditing(note)} />
        ),
      )}
    </ScrollPane>
  );
}
