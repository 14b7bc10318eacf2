import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from './Button';
import { useKitLabels } from './KitLabels';
import { Row } from './Layout';
import { ScrollPane } from './ScrollPane';
import { Text } from './Text';
import { colors, CORNER, space } from './theme';
import { ToastOutlet } from './Toast';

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

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;

/** Open for as long as it is rendered. */
export function Dialog(props: Props): ReactElement {
  const { title, message, children, confirmLabel, cancelLabel, isDestructive, onConfirm, onCancel } = props;
  const labels = useKitLabels();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={[...ORIENTATIONS]}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <SafeAreaView style={styles.centered}>
          <View style={styles.sheet}>
            <ScrollPane>
              <Text variant="heading">{title}</Text>
              {message !== undefined && <Text>{message}</Text>}
              {children}
            </ScrollPane>
            <Row wraps style={styles.actions}>
              <Button
                testID="dialog-cancel"
                label={cancelLabel ?? labels.cancel}
                isFixed
                onPress={onCancel}
              />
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
          </View>
        </SafeAreaView>
        <ToastOutlet isInDialog />
      </KeyboardAvoidingView>
    </Modal>
  );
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
