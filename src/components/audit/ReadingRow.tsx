import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { layout, Row } from '../../../components/Layout';
import { ONE_LAYER } from '../../../components/oneLayer';
import { useRevealWhen } from '../../../components/ScrollPane';
import { colors, space, textWidth, TOUCH_TARGET } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useWords } from '../../context/WordsContext';
import { boxNameOf } from '../../hooks/useAuditDesk';
import { useOpenProject } from '../../hooks/useProject';
import { lengthOf } from '../../utils/length/share';
import { CheckName } from './CheckName';
import { ReadingBox, type ReadingProps } from './ReadingBox';

export function ReadingRow(props: ReadingProps): ReactElement {
  const { row, desk } = props;
  const words = useWords();
  const circumferenceMm = useOpenProject((project) => project.circumferenceMm);
  const isInHand = useStore(desk.state, (state) => state.inHand === row);
  const view = useRevealWhen(isInHand);
  return (
    <Row
      ref={view}
      wraps
      {...ONE_LAYER}
      collapsable={false}
      testID={`audit-row-${boxNameOf(row)}`}
      style={[layout.ruled, styles.row, isInHand && styles.inHand]}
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
        <CheckName check={row} note={words.length(lengthOf(row.share, circumferenceMm), 'fine')} />
      </Touchable>
      <ReadingBox {...props} />
    </Row>
  );
}

/** Keeps the place of a row that is yet to mount. */
export const RowRoom = (): ReactElement => <View style={styles.room} />;

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs, paddingHorizontal: space.sm, marginHorizontal: -space.sm },
  room: { height: TOUCH_TARGET + 2 * space.xs + 1 },
  inHand: { backgroundColor: colors.goldWash },
  name: { flexGrow: 1, flexBasis: textWidth(104), justifyContent: 'center' },
});
