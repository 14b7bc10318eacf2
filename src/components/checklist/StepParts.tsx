import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { layout, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors, CORNER, space, textWidth } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useWords } from '../../context/WordsContext';
import type { Step, StepLink, Wrap } from '../../utils/divisions/definition';
import { routeName } from '../../utils/divisions/wraps';
import type { PinNote } from '../../utils/words/steps';
import { PinDot } from '../globe/PinDot';
import { WrapRoute } from '../globe/WrapRoute';

type Props = {
  step: Step;
  notes: readonly PinNote[];
  wrapShown: Wrap | null;
  style: StyleProp<ViewStyle>;
  onShowWrap: (wrap: Wrap) => void;
  onOpen: (link: StepLink) => void;
};

const LINK_ICONS = { strip: 'print-outline', audit: 'locate-outline' } as const;

/** What stands under a step's words: its pins, its wraps one to a line, and the tab that it opens. */
export function StepParts({ step, notes, wrapShown, style, onShowWrap, onOpen }: Props): ReactElement | null {
  const { t } = useWords();
  const { key, opens } = step;
  const wraps = step.wraps.filter(({ route }) => route.length > 0);
  if (notes.length === 0 && wraps.length === 0 && !opens) return null;
  // One width for all, so that they fall into columns.
  const noteWidth = textWidth(18 + 7.6 * Math.max(...notes.map(({ text }) => text.length)));
  return (
    <Stack gap="xs" style={style}>
      {notes.length > 0 && (
        <Row wraps style={styles.notes}>
          {notes.map(({ pin, text }) => (
            <Row key={pin.label} gap="xs" style={{ minWidth: noteWidth }}>
              <PinDot pin={pin} />
              <Text variant="label">{text}</Text>
            </Row>
          ))}
        </Row>
      )}
      {wraps.map((wrap) => (
        <Touchable
          key={routeName(wrap)}
          aria-label={t('steps.showWrap', { route: routeName(wrap) })}
          onPress={() => onShowWrap(wrap)}
          style={[layout.row, layout.spread, styles.wrap, wrap === wrapShown && styles.shown]}
        >
          <WrapRoute wrap={wrap} />
          <Icon name={wrap === wrapShown ? 'eye' : 'eye-outline'} size={18} />
        </Touchable>
      ))}
      {opens && (
        <Button
          testID={`checklist-open-${key}`}
          label={t(`steps.open.${opens.tab}`)}
          icon={LINK_ICONS[opens.tab]}
          style={layout.start}
          onPress={() => onOpen(opens)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notes: { rowGap: space.xs },
  wrap: {
    maxWidth: 420,
    paddingHorizontal: space.sm,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: CORNER,
  },
  shown: { paddingHorizontal: space.sm - 1, borderWidth: 2, borderColor: colors.fail },
});
