import { createContext, useContext, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Box } from './Box';
import { Button } from './Button';
import { KeyboardAvoider } from './KeyboardAvoider';
import { useKitLabels } from './KitLabels';
import { Row } from './Layout';
import { useOverlays } from './Overlays';
import { ScrollPane } from './ScrollPane';
import { Text } from './Text';
import { colors, CORNER, space } from './theme';

type Props = {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm?: () => void;
  onCancel: () => void;
};

/** A dialog is drawn above the screen that opens it. This puts that screen's providers round it again. */
export const DialogScopeContext = createContext<(content: ReactNode) => ReactNode>((content) => content);

function DialogSheet({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const labels = useKitLabels();
  return (
    <KeyboardAvoider style={styles.scrim}>
      <SafeAreaView style={styles.centered}>
        <Box style={styles.sheet}>
          <ScrollPane>
            <Text variant="heading">{title}</Text>
            {message !== undefined && <Text>{message}</Text>}
            {children}
          </ScrollPane>
          <Row wraps style={styles.actions}>
            <Button testID="dialog-cancel" label={cancelLabel ?? labels.cancel} isFixed onPress={onCancel} />
            {onConfirm && confirmLabel !== undefined && (
              <Button
                testID="dialog-confirm"
                label={confirmLabel}
                kind={isDestructive ? 'danger' : 'primary'}
                isFixed
                onPress={onConfirm}
              />
            )}
          </Row>
        </Box>
      </SafeAreaView>
    </KeyboardAvoider>
  );
}

/** Open for as long as it is rendered, once the dialogs before it have closed. */
export function Dialog(props: Props): null {
  const overlays = useOverlays();
  const inScope = useContext(DialogScopeContext);
  const id = useId();
  useLayoutEffect(() => {
    const hosted = {
      id,
      title: props.title,
      onCancel: props.onCancel,
      content: inScope(<DialogSheet {...props} />),
    };
    overlays.setState(({ dialogs }) => ({
      dialogs: dialogs.some((dialog) => dialog.id === id)
        ? dialogs.map((dialog) => (dialog.id === id ? hosted : dialog))
        : [...dialogs, hosted],
    }));
  });
  useLayoutEffect(
    () => () =>
      overlays.setState(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog.id !== id) })),
    [overlays, id],
  );
  return null;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  sheet: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '100%',
    backgroundColor: colors.paper,
    borderRadius: CORNER * 2,
  },
  actions: { justifyContent: 'flex-end', padding: space.lg, paddingTop: space.sm },
});
