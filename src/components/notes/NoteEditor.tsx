import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { Field } from '../../../components/Field';
import { Card, layout, Row } from '../../../components/Layout';
import { useWords } from '../../context/WordsContext';
import { useOpenEdit, useOpenProject } from '../../hooks/useProject';
import { useTextDraft } from '../../hooks/useTextDraft';
import { isNoteInConflict, saveNote } from '../../utils/project/childEdits';
import { MAX_NOTE_CHARACTERS } from '../../utils/project/limits';
import type { Note } from '../../utils/project/schema';
import { readNote } from '../../utils/project/typedInput';
import { characterCount } from '../../utils/text';
import { DiscardGuard } from '../DiscardGuard';

/** Without a `note` it writes a new one. */
export function NoteEditor({ note, onClose }: { note?: Note; onClose: () => void }): ReactElement {
  const { t } = useWords();
  const edit = useOpenEdit();
  const notes = useOpenProject((project) => project.notes);
  const initial = note?.text ?? '';
  const save = (text: string): Promise<boolean> =>
    edit(
      saveNote(text, note),
      note && isNoteInConflict(note, text, notes) ? { message: t('notes.keptBoth') } : undefined,
    );
  const { field, submit } = useTextDraft(initial, readNote, save, onClose);
  const isChanged = field.value !== initial;
  return (
    <Card>
      <Field
        label={t('notes.label')}
        hint={t('notes.count', { used: characterCount(field.value), most: MAX_NOTE_CHARACTERS })}
        multiline
        autoFocus
        {...field}
      />
      <Row wraps style={layout.spread}>
        <Button label={t('notes.save')} kind="primary" onPress={submit} />
        {isChanged ? (
          <ConfirmButton
            label={t('common.discard')}
            question={t('notes.discardTyped')}
            consequence={t('notes.discardConsequence')}
            onConfirm={onClose}
          />
        ) : (
          <Button label={t('common.cancel')} kind="quiet" onPress={onClose} />
        )}
      </Row>
      <DiscardGuard isActive={isChanged} question={t('notes.discardOnLeaving')} />
    </Card>
  );
}
