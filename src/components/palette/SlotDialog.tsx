import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { layout, Row } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { useWords } from '../../context/WordsContext';
import { useLazy } from '../../hooks/useLazy';
import { useTextDraft } from '../../hooks/useTextDraft';
import { readHex } from '../../utils/project/typedInput';

const loadPicker = () => import('./Picker');
/** Held open while the picker loads, so that the buttons do not move. */
const PICKER_HEIGHT = 208;

type Props = { title: string; hex: string; save: (hex: string) => Promise<boolean>; onClose: () => void };

export function SlotDialog({ title, hex, save, onClose }: Props): ReactElement {
  const { t } = useWords();
  const { field, submit } = useTextDraft(hex, readHex, save, onClose);
  // The picker follows typed colours only. Feeding its own back would make it jump.
  const [typedHex, setTypedHex] = useState(hex);
  const picker = useLazy(loadPicker).module;
  const current = readHex(field.value);
  const onType = (text: string): void => {
    field.onChangeText(text);
    const typed = readHex(text);
    if (typed.problem === undefined) setTypedHex(typed.value);
  };
  return (
    <Dialog title={title} confirmLabel={t('common.save')} onConfirm={submit} onCancel={onClose}>
      <Row gap="md">
        <View style={layout.fill}>
          <Field
            label={t('palette.hex')}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={submit}
            {...field}
            onChangeText={onType}
          />
        </View>
        <Swatch color={current.problem === undefined ? current.value : undefined} size={64} />
      </Row>
      <View testID="color-picker" style={{ minHeight: PICKER_HEIGHT }}>
        {picker && <picker.Picker start={typedHex} onPick={field.onChangeText} />}
      </View>
    </Dialog>
  );
}
