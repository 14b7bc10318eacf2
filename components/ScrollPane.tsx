import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout } from './Layout';
import { space } from './theme';

/** Scrolls a view into sight, and again when the keyboard shrinks the pane. Null lets go of it. */
type Reveal = (target: HostInstance | null) => void;

const RevealContext = createContext<Reveal>(() => undefined);
export const useReveal = (): Reveal => useContext(RevealContext);

/** A ref for a view that scrolls into sight when `isWanted` turns true. */
export function useRevealWhen(isWanted: boolean): RefObject<View | null> {
  const view = useRef<View>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (!isWanted) return;
    reveal(view.current);
    return () => reveal(null);
  }, [isWanted, reveal]);
  return view;
}

/** Enough to show the next row, or a field's error, too. */
const MARGIN = 72;

type Props = {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Names a pane that may hold nothing focusable, so that a keyboard can still scroll it. */
  label?: string;
  isTight?: boolean;
};

export function ScrollPane({ children, style, label, isTight }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const pane = useRef({ offset: 0, height: 0, target: null as HostInstance | null });

  const reveal = useCallback<Reveal>((target) => {
    pane.current.target = target;
    // Before its first layout the pane has no height. That layout reveals again.
    if (!target || !content.current || pane.current.height === 0) return;
    target.measureLayout(content.current, (_left, top, _width, height) => {
      const { offset, height: visible } = pane.current;
      const margin = Math.min(MARGIN, Math.max(0, (visible - height) / 2));
      const y = Math.min(top - margin, Math.max(offset, top + height + margin - visible));
      if (y !== offset) scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      style={style}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => (pane.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => {
        pane.current.height = event.nativeEvent.layout.height;
        reveal(pane.current.target);
      }}
      {...(label && { role: 'group', 'aria-label': label, tabIndex: 0 })}
    >
      <View
        ref={content}
        collapsable={false}
        style={isTight ? styles.tight : [layout.column, styles.content]}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.lg, gap: space.lg },
  tight: { gap: space.sm },
});
