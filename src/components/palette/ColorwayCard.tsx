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
import { hexOf } from '../../utils/project/ballColors';
import {
  chooseColorway,
  deleteChild,
  duplicateColorway,
  renameColorway,
  restoreChild,
  setSlot,
  withSlot,
} from '../../utils/project/childEdits';
import { SLOT_KEYS } from '../../utils/project/enums';
import type { Colorway, SlotKey } from '../../utils/project/schema';
import { ColorwayPicture } from './ColorwayPicture';
import { NameDialog } from './NameDialog';
import { SlotDialog } from './SlotDialog';

type Props = { colorway: Colorway; isNew: boolean };

export function ColorwayCard({ colorway, isNew }: Props): ReactElement {
  const { t } = useWords();
  const edit = useOpenEdit();
  const card = useRevealWhen(isNew);
  const { id, name, chosen } = colorway;
  const [isRenaming, setRenaming] = useState(false);
  const [trying, setTrying] = useState<{ key: SlotKey; hex?: string } | null>(null);
  const slots = trying?.hex ? withSlot(colorway.slots, trying.key, trying.hex) : colorway.slots;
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
      <Row wraps gap="lg" style={styles.body}>
        <ColorwayPicture slots={slots} size={176} />
        <Row wraps gap="xs" style={styles.slots}>
          {SLOT_KEYS.map((key) => (
            <Touchable key={key} onPress={() => setTrying({ key })} style={styles.slot}>
              <Swatch color={hexOf(slots, key)} size={36} />
              <Text variant="small" style={styles.centered}>
                {t(`palette.slot.${key}`)}
              </Text>
              <Text variant="tiny" color={colors.muted}>
                {hexOf(slots, key) ?? t('palette.notSet')}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Row>
      <Row wraps gap="xs">
        <Button
          label={t('palette.rename')}
          icon="create-outline"
          kind="quiet"
          onPress={() => setRenaming(true)}
        />
        <Button
          label={t('common.duplicate')}
          icon="copy-outline"
          kind="quiet"
          isOneShot
          onPress={() => edit(duplicateColorway(id, t('common.copySuffix')))}
        />
        <ConfirmButton
          label={t('common.delete')}
          style={layout.pushedRight}
          question={t('common.deleteQuestion', { name })}
          onConfirm={remove}
        />
      </Row>
      {isRenaming && (
        <NameDialog
          title={t('palette.renameTitle')}
          name={name}
          save={(next) => edit(renameColorway(id, next))}
          onClose={() => setRenaming(false)}
        />
      )}
      {trying && (
        <SlotDialog
          slotKey={trying.key}
          slots={slots}
          onTry={(hex) => setTrying((open) => open && { ...open, hex })}
          save={(hex) => edit(setSlot(id, trying.key, hex))}
          onClose={() => setTrying(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center' },
  slots: { flexGrow: 1, flexBasis: 300, flexShrink: 1, alignItems: 'flex-start' },
  slot: { width: '23%', minWidth: textWidth(72), alignItems: 'center' },
  centered: { textAlign: 'center' },
});
