import { useState, type ReactElement } from 'react';
import { Box } from '../../../components/Box';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { layout, Row } from '../../../components/Layout';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useLazy } from '../../hooks/useLazy';
import { useTextDraft } from '../../hooks/useTextDraft';
import { hexOf } from '../../utils/project/ballColors';
import type { Colorway, SlotKey } from '../../utils/project/schema';
import { readHex } from '../../utils/project/typedInput';
import { ColorwayPicture } from './ColorwayPicture';

const loadPicker = () => import('./Picker');
/** Held open while the picker loads, so that the buttons do not move. */
const PICKER_HEIGHT = 208;

type Props = {
  slotKey: SlotKey;
  /** With the colour being tried already in its slot. */
  slots: Colorway['slots'];
  onTry: (hex: string) => void;
  save: (hex: string) => Promise<boolean>;
  onClose: () => void;
};

export function SlotDialog({ slotKey, slots, onTry, save, onClose }: Props): ReactElement {
  const { t } = useWords();
  const hex = hexOf(slots, slotKey) ?? colors.white;
  const { field, submit } = useTextDraft(hex, readHex, save, onClose);
  // The picker starts afresh from each typed colour. Feeding it its own would make it jump.
  const [start, setStart] = useState({ hex, count: 0 });
  const picker = useLazy(loadPicker).module;

  function onPick(picked: string): void {
    field.onChangeText(picked);
    onTry(picked);
  }

  function onType(text: string): void {
    field.onChangeText(text);
    const typed = readHex(text);
    if (typed.problem) return;
    onTry(typed.value);
    setStart({ hex: typed.value, count: start.count + 1 });
  }

  return (
    <Dialog
      title={t(`palette.slot.${slotKey}`)}
      confirmLabel={t('common.save')}
      onConfirm={submit}
      onCancel={onClose}
    >
      <Row gap="md">
        <Box style={layout.fill}>
          <Field
            label={t('palette.hex')}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={submit}
            {...field}
            onChangeText={onType}
          />
        </Box>
        <ColorwayPicture slots={slots} size={120} />
      </Row>
      <Box testID="color-picker" style={{ minHeight: PICKER_HEIGHT }}>
        {picker && <picker.Picker key={start.count} start={start.hex} onPick={onPick} />}
      </Box>
    </Dialog>
  );
}
