import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useWords } from '../../context/WordsContext';
import type { AuditDesk } from '../../hooks/useAuditDesk';
import { useDivision, useOpenEdit } from '../../hooks/useProject';
import type { Finding } from '../../utils/audit/findings';
import { pinNamed } from '../../utils/divisions/pins';
import { focusOf } from '../../utils/globe/auditScene';
import { toHalfMm } from '../../utils/length/decimal';
import { setFields } from '../../utils/project/edits';
import type { ProjectAudit } from '../../utils/project/projectAudit';
import { pinsMovedBy } from '../../utils/project/repair';
import { isCircumference } from '../../utils/project/typedInput';
import { adviceFor } from '../../utils/words/advice';
import { PinDot } from '../globe/PinDot';

type Props = { finding: Finding; audit: ProjectAudit; desk: AuditDesk; onAct?: () => void };

export function FindingCard({ finding, audit, desk, onAct }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const division = useDivision();
  const edit = useOpenEdit();
  const { headline, detail, steps, isOptional } = adviceFor(finding, audit.readings, audit.status, words);
  const focus = focusOf(finding, division);
  const pins = pinsMovedBy([finding]);
  const circumferenceMm = finding.kind === 'circumference' ? toHalfMm(finding.impliedMm) : 0;

  const acting = (action: () => unknown) => (): void => {
    onAct?.();
    action();
  };
  const adoptSize = (): Promise<boolean> =>
    edit(setFields({ circumferenceMm }), {
      message: t('audit.findings.usedSize', { circumferenceMm }),
      undo: (before) => setFields({ circumferenceMm: before.circumferenceMm }),
    });

  return (
    <Notice testID="finding" tone={isOptional ? 'neutral' : 'caution'} title={headline}>
      <Row wraps gap="xs">
        <Stack gap="xs" style={steps.length > 1 ? styles.wide : styles.words}>
          {steps.map(({ pins: [first, ...others], text }) => (
            <Row key={first}>
              {others.length === 0 && <PinDot pin={pinNamed(first, division)} />}
              <Text variant="label">{text}</Text>
            </Row>
          ))}
          {detail !== '' && <Text variant="small">{detail}</Text>}
        </Stack>
        {pins.length > 0 && (
          <Button
            testID="finding-moved"
            label={t('audit.repair.moved', { count: pins.length })}
            isOneShot
            onPress={acting(() => desk.confirmMove(pins))}
          />
        )}
        {isCircumference(circumferenceMm) && (
          <Button
            label={t('audit.findings.useSize', { circumferenceMm })}
            isOneShot
            onPress={acting(adoptSize)}
          />
        )}
        {focus && (
          <Button
            label={t('row' in focus ? 'audit.findings.measure' : 'audit.findings.show')}
            icon="globe-outline"
            iconOnly={pins.length > 0}
            onPress={acting(() => desk.show(focus))}
          />
        )}
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexBasis: 240 }, wide: { width: '100%' } });
