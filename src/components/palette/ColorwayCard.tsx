import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { Card, layout, Row } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { colors, textWidth } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import type { ApplyEdit } from '../../hooks/useProject';
import { chooseColorway, deleteChild, renameColorway, setSlot } from '../../utils/project/childEdits';
import { SLOT_KEYS } from '../../utils/project/enums';
import type { Colorway, SlotKey } from '../../utils/project/schema';
import { NameDialog } from './NameDialog';
import { SlotDialog } from './SlotDialog';

const SLOT_NAMES: Record<SlotKey, string> = {
  baseWrap: 'Base wrap',
  markingThread: 'Marking thread',
  obi: 'Obi',
  accent1: 'Accent 1',
  accent2: 'Accent 2',
  accent3: 'Accent 3',
  accent4: 'Accent 4',
};

export const ColorwayCard = memo(function ColorwayCard({
  colorway,
  edit,
}: {
  colorway: Colorway;
  edit: ApplyEdit;
}): ReactElement {
  const { id, name, chosen, slots } = colorway;
  const [editing, setEditing] = useState<SlotKey | 'name' | null>(null);
  const hexOf = (key: SlotKey): string | undefined => slots.find((slot) => slot.key === key)?.hex;
  const close = (): void => setEditing(null);
  return (
    <Card testID="colorway">
      <Row wraps style={layout.spread}>
        <Text variant="heading">{name}</Text>
        <Button
          label={chosen ? 'Chosen' : 'Choose'}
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
              {SLOT_NAMES[key]}
            </Text>
            <Text variant="tiny" color={colors.muted}>
              {hexOf(key) ?? 'Not set'}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row wraps style={layout.spread}>
        <Button label="Rename" icon="create-outline" kind="quiet" onPress={() => setEditing('name')} />
        <ConfirmButton
          label="Delete"
          question={`Delete “${name}”?`}
          consequence="This cannot be undone."
          onConfirm={() => edit(deleteChild('colorways', id))}
        />
      </Row>
      {editing === 'name' && (
        <NameDialog
          title="Rename colorway"
          name={name}
          save={(next) => edit(renameColorway(id, next))}
          onClose={close}
        />
      )}
      {editing !== null && editing !== 'name' && (
        <SlotDialog
          title={SLOT_NAMES[editing]}
          hex={hexOf(editing) ?? colors.white}
          save={(hex) => edit(setSlot(id, editing, hex))}
          onClose={close}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  slots: { alignItems: 'flex-start' },
  slot: { width: textWidth(72), alignItems: 'center' },
  centered: { textAlign: 'center' },
});
