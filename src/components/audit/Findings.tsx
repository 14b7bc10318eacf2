import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { layout, Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { colors, tones } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import type { AdviceState } from '../../hooks/useAdvice';
import type { AuditDesk } from '../../hooks/useAuditDesk';
import { useOpenEdit } from '../../hooks/useProject';
import { movesOf } from '../../utils/audit/findings';
import { denyMove, pinsMovedBy, stopWaiting } from '../../utils/project/repair';
import { conclusionOf } from '../../utils/words/advice';
import { joined } from '../../utils/words/names';
import type { Words } from '../../utils/words/words';
import { FindingCard } from './FindingCard';

/** `onAct` is called when the maker does something that needs the rows or the globe in sight. */
type Props = { advice: AdviceState; desk: AuditDesk; onAct?: () => void };

/** The one line that stands for advice which is being held back. */
export function holdTitle(advice: Exclude<AdviceState, { kind: 'ready' }>, words: Words): string {
  return advice.kind === 'waiting'
    ? words.t('audit.repair.waiting', { count: advice.count })
    : words.t('audit.repair.question', { count: advice.pins.length, pins: joined(advice.pins, words) });
}

function Advice({ advice, desk, onAct }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const edit = useOpenEdit();
  const confirmMove = (pins: readonly string[]): void => {
    onAct?.();
    desk.confirmMove(pins);
  };

  if (advice.kind === 'waiting') {
    return (
      <Notice title={holdTitle(advice, words)} message={t('audit.repair.waitingWhy')}>
        <Button
          label={t('audit.repair.stopWaiting')}
          kind="quiet"
          style={layout.start}
          onPress={() => edit(stopWaiting)}
        />
      </Notice>
    );
  }
  if (advice.kind === 'question') {
    return (
      <Notice tone="caution" title={holdTitle(advice, words)} message={t('audit.repair.questionWhy')}>
        <Row wraps gap="xs">
          <Button
            testID="finding-moved"
            label={t('audit.repair.yes', { count: advice.pins.length })}
            onPress={() => confirmMove(advice.pins)}
          />
          <Button label={t('audit.repair.no')} kind="quiet" onPress={() => edit(denyMove)} />
        </Row>
      </Notice>
    );
  }

  const { audit, assessment } = advice;
  const { findings } = assessment;
  const { text, tone } = conclusionOf(assessment, audit.status, words);
  return (
    <>
      <Row wraps>
        <Text
          variant={tone === 'neutral' ? 'small' : 'strong'}
          color={tone === 'neutral' ? colors.muted : tones[tone].color}
          style={styles.conclusion}
        >
          {text}
        </Text>
        {findings.filter((finding) => movesOf(finding).length > 0).length > 1 && (
          <Button
            label={t('audit.repair.movedAll')}
            icon="checkmark-done"
            kind="quiet"
            onPress={() => confirmMove(pinsMovedBy(findings))}
          />
        )}
      </Row>
      {findings.map((finding, at) => (
        <FindingCard key={at} finding={finding} audit={audit} desk={desk} onAct={onAct} />
      ))}
    </>
  );
}

export const Findings = (props: Props): ReactElement => (
  <Stack testID="audit-findings" aria-live="polite">
    <Advice {...props} />
  </Stack>
);

const styles = StyleSheet.create({ conclusion: { flexGrow: 1, flexBasis: 240 } });
