import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  type HostInstance,
  type StyleProp,
  type ViewStyle,
  type View,
} from 'react-native';
import { Box } from './Box';
import { layout } from './Layout';
import { space } from './theme';

/** Scrolls a view into sight, and again when the keyboard shrinks the pane. Null lets go of it. */
type Reveal = (target: HostInstance | null) => void;

/** Which pane it is, and how far it has been scrolled apart from its own scrolling. */
export type ScrollState = { readonly pane: object; readonly byHand: number };

type Pane = { readonly reveal: Reveal; readonly scrollState: () => ScrollState | null };

const PaneContext = createContext<Pane>({ reveal: () => undefined, scrollState: () => null });
export const useReveal = (): Reveal => useContext(PaneContext).reveal;
export const useScrollState = (): Pane['scrollState'] => useContext(PaneContext).scrollState;

/** A ref for a view that scrolls into sight when `isWanted` turns true, and again when its `content` changes. */
export function useRevealWhen(isWanted: boolean, content?: unknown): RefObject<View | null> {
  const view = useRef<View>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (!isWanted) return;
    reveal(view.current);
    return () => reveal(null);
  }, [isWanted, content, reveal]);
  return view;
}

/** Enough to show the next row, or a field's error, too. */
const MARGIN = 72;
const isWeb = Platform.OS === 'web';

type Props = {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Names a pane that may hold nothing focusable, so that a keyboard can still scroll it. */
  label?: string;
  isTight?: boolean;
  /** When this changes, what was last revealed is brought into sight again. False while the pane is hidden. */
  contentKey?: unknown;
  /** The same for content that is still arriving, which must not undo a scroll by hand. */
  growthKey?: unknown;
};

export function ScrollPane({ children, style, label, isTight, contentKey, growthKey }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const known = useRef({ offset: 0, byItself: 0, byHandAtReveal: 0, target: null as HostInstance | null });

  const [pane] = useState((): Pane => {
    // A browser reports a scroll a frame late, but can be asked.
    const offsetNow = (): number =>
      isWeb ? (scroller.current?.getScrollableNode()?.scrollTop ?? 0) : known.current.offset;
    return {
      scrollState: () => ({ pane: known, byHand: offsetNow() - known.current.byItself }),
      reveal: (target) => {
        known.current.target = target;
        const visible = scroller.current?.getNativeScrollRef()?.getBoundingClientRect().height;
        // A hidden pane may have no height. Its next layout reveals again.
        if (!target || !content.current || !visible) return;
        const { top: onScreen, height } = target.getBoundingClientRect();
        const whole = content.current.getBoundingClientRect();
        const top = onScreen - whole.top;
        const offset = offsetNow();
        const margin = Math.min(MARGIN, Math.max(0, (visible - height) / 2));
        const wanted = Math.min(top - margin, Math.max(offset, top + height + margin - visible));
        const y = Math.max(0, Math.min(wanted, whole.height - visible));
        known.current.byHandAtReveal = offset - known.current.byItself;
        if (Math.abs(y - offset) < 1) return;
        known.current.byItself += y - offset;
        known.current.offset = y;
        scroller.current?.scrollTo({ y, animated: false });
      },
    };
  });

  useEffect(() => {
    // Measuring a tab that has just been left would hold up the next one.
    if (contentKey !== false) pane.reveal(known.current.target);
  }, [pane, contentKey]);
  useEffect(() => {
    const { target, byHandAtReveal } = known.current;
    if (target && Math.abs((pane.scrollState()?.byHand ?? 0) - byHandAtReveal) < 2) pane.reveal(target);
  }, [pane, growthKey]);

  return (
    <ScrollView
      ref={scroller}
      style={style}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={isWeb ? undefined : (event) => (known.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={() => pane.reveal(known.current.target)}
      {...(label && { role: 'group', 'aria-label': label, tabIndex: 0 })}
    >
      <Box ref={content} collapsable={false} style={isTight ? styles.tight : [layout.column, styles.content]}>
        <PaneContext value={pane}>{children}</PaneContext>
      </Box>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.lg, gap: space.lg },
  tight: { gap: space.sm },
});
