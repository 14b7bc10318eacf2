import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { layout } from '../../../components/Layout';
import { colors, space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { findingsOf, type AdviceState } from '../../hooks/useAdvice';
import type { AuditDesk } from '../../hooks/useAuditDesk';
import { Findings, holdTitle } from './Findings';

type Props = { advice: AdviceState; desk: AuditDesk; isInCorner?: boolean };

/** On a phone the findings follow the rows. This brings them up from anywhere in the list. */
export function FindingsButton({ advice, desk, isInCorner }: Props): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const count = findingsOf(advice).length;
  if (advice.kind === 'ready' && count === 0 && !isOpen) return null;
  return (
    <>
      <Button
        testID="findings-open"
        label={advice.kind === 'ready' ? t('audit.findings.count', { count }) : holdTitle(advice, words)}
        icon="warning-outline"
        kind="quiet"
        isFixed
        iconOnly={isInCorner}
        style={[layout.start, styles.button, isInCorner && styles.corner]}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('audit.findings.title')} cancelLabel={t('common.close')} onCancel={close}>
          <Findings advice={advice} desk={desk} onAct={close} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.goldWash },
  corner: { position: 'absolute', top: space.xs, right: space.xs },
});
