import type { ReactElement } from 'react';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { useWords } from '../../context/WordsContext';
import { useTextDraft } from '../../hooks/useTextDraft';
import { readName } from '../../utils/project/typedInput';

type Props = { title: string; name: string; save: (name: string) => Promise<boolean>; onClose: () => void };

export function NameDialog({ title, name, save, onClose }: Props): ReactElement {
  const { t } = useWords();
  const { field, submit } = useTextDraft(name, readName, save, onClose);
  return (
    <Dialog title={title} confirmLabel={t('common.save')} onConfirm={submit} onCancel={onClose}>
      <Field label={t('palette.name')} autoFocus selectTextOnFocus onSubmitEditing={submit} {...field} />
    </Dialog>
  );
}
