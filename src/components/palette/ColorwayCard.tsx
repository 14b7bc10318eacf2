import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { Card, layout, Row } from '../../../components/Layout';
import { useRevealWhen } from '../../../components/ScrollPane';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { colors, textWidth } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useWords } from '../../context/WordsContext';
import { useOpenEdit } from '../../hooks/useProject';
import {
  chooseColorway,
  deleteChild,
  renameColorway,
  restoreChild,
  setSlot,
} from '../../utils/project/childEdits';
import { SLOT_KEYS } from '../../utils/project/enums';
import type { Colorway, SlotKey } from '../../utils/project/schema';
import { NameDialog } from './NameDialog';
import { SlotDialog } from './SlotDialog';

type Props = { colorway: Colorway; isNew: boolean };

export function ColorwayCard({ colorway, isNew }: Props): ReactElement {
  const { t } = useWords();
  const edit = useOpenEdit();
  const card = useRevealWhen(isNew);
  const { id, name, chosen, slots } = colorway;
  const [editing, setEditing] = useState<SlotKey | 'name' | null>(null);
  const hexOf = (key: SlotKey): string | undefined => slots.find((slot) => slot.key === key)?.hex;
  const close = (): void => setEditing(null);
  const remove = (): Promise<boolean> =>
    edit(deleteChild('colorways', id), {
      message: t('common.deleted', { name }),
      undo: (before) => restoreChild('colorways', id, before),
    });
  return (
    <Card ref={card} testID="colorway">
      <Row wraps style={layout.spread}>
        <Text variant="heading">{name}</Text>
        <Button
          label={t(chosen ? 'palette.chosen' : 'palette.choose')}
          icon={chosen ? 'star' : 'star-outline'}
          kind="quiet"
          onPress={() => edit(chooseColorway(chosen ? null : id))}
        />
      </Row>
      <Row wraps gap="xs" style={styles.slots}>
        {SLOT_KEYS.map((key) => (
          <Touchable key={key} onPress={() => setEditing(key)} style={styles.slot}>
            <Swatch color={hexOf(key)} size={52} />
            <Text variant="small" style={styles.centered}>
              {t(`palette.slot.${key}`)}
            </Text>
            <Text variant="tiny" color={colors.muted}>
              {hexOf(key) ?? t('palette.notSet')}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row wraps style={layout.spread}>
        <Button
          label={t('palette.rename')}
          icon="create-outline"
          kind="quiet"
          onPress={() => setEditing('name')}
        />
        <ConfirmButton
          label={t('common.delete')}
          question={t('common.deleteQuestion', { name })}
          onConfirm={remove}
        />
      </Row>
      {editing === 'name' && (
        <NameDialog
          title={t('palette.renameTitle')}
          name={name}
          save={(next) => edit(renameColorway(id, next))}
          onClose={close}
        />
      )}
      {editing !== null && editing !== 'name' && (
        <SlotDialog
          title={t(`palette.slot.${editing}`)}
          hex={hexOf(editing) ?? colors.white}
          save={(hex) => edit(setSlot(id, editing, hex))}
          onClose={close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  slots: { alignItems: 'flex-start' },
  slot: { width: textWidth(72), alignItems: 'center' },
  centered: { textAlign: 'center' },
});
