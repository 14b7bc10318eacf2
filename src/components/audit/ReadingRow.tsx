import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Box } from '../../../components/Box';
import { layout, Row } from '../../../components/Layout';
import { useRevealWhen } from '../../../components/ScrollPane';
import { colors, space, textWidth, TOUCH_TARGET } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useWords } from '../../context/WordsContext';
import { boxNameOf } from '../../hooks/useAuditDesk';
import { CheckName } from './CheckName';
import { ReadingBox, type ReadingProps } from './ReadingBox';

/** The compiler does not memoise the items of a list. */
export const ReadingRow = memo(function ReadingRow(props: ReadingProps): ReactElement {
  const { row, expectedMm, desk } = props;
  const words = useWords();
  const isInHand = useStore(desk.state, (state) => state.inHand === row);
  const view = useRevealWhen(isInHand);
  return (
    <Row
      ref={view}
      wraps
      collapsable={false}
      testID={`audit-row-${boxNameOf(row)}`}
      style={[layout.layer, layout.ruled, styles.row, isInHand && styles.inHand]}
    >
      {/* The box beside it takes the row too, so a keyboard needs no stop here. */}
      <Touchable
        accessibilityHint={words.t('audit.takeRow')}
        tabIndex={-1}
        style={styles.name}
        onPress={() => {
          Keyboard.dismiss();
          desk.take(row);
        }}
      >
        <CheckName check={row} note={words.length(expectedMm, 'fine')} />
      </Touchable>
      <ReadingBox {...props} />
    </Row>
  );
});

/** Keeps the place of a row that is yet to mount. */
export const RowRoom = (): ReactElement => <Box style={styles.room} />;

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, paddingHorizontal: space.sm, marginHorizontal: -space.sm },
  room: { height: TOUCH_TARGET + 2 * space.xs + 1 },
  inHand: { backgroundColor: colors.goldWash },
  name: { flexGrow: 1, flexBasis: textWidth(104), justifyContent: 'center' },
});
