import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { Field } from '../../../components/Field';
import { Card, layout, Row } from '../../../components/Layout';
import { useOpenEdit } from '../../hooks/useProject';
import { useTextDraft } from '../../hooks/useTextDraft';
import { saveNote } from '../../utils/project/childEdits';
import { MAX_NOTE_CHARACTERS } from '../../utils/project/limits';
import type { Note } from '../../utils/project/schema';
import { readNote } from '../../utils/project/typedInput';
import { characterCount } from '../../utils/text';
import { DiscardGuard } from '../DiscardGuard';

/** Without a `note` it writes a new one. */
export function NoteEditor({ note, onClose }: { note?: Note; onClose: () => void }): ReactElement {
  const edit = useOpenEdit();
  const initial = note?.text ?? '';
  const { field, submit } = useTextDraft(initial, readNote, (text) => edit(saveNote(text, note)), onClose);
  const isChanged = field.value !== initial;
  return (
    <Card>
      <Field
        label="Note"
        hint={`${characterCount(field.value)} of ${MAX_NOTE_CHARACTERS} characters`}
        multiline
        autoFocus
        {...field}
      />
      <Row wraps style={layout.spread}>
        <Button label="Save note" kind="primary" onPress={submit} />
        {isChanged ? (
          <ConfirmButton
            label="Discard"
            question="Discard what you typed?"
            consequence="It has not been saved."
            onConfirm={onClose}
          />
        ) : (
          <Button label="Cancel" kind="quiet" onPress={onClose} />
        )}
      </Row>
      <DiscardGuard isActive={isChanged} what="the unsaved note" />
    </Card>
  );
}
