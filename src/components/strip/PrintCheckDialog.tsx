import type { ReactElement } from 'react';
import { Box } from '../../../components/Box';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useRevealWhen } from '../../../components/ScrollPane';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { useWords } from '../../context/WordsContext';
import { STAMPS, usePrintCheck, type PrintCheckForm } from '../../hooks/usePrintCheck';
import { formatScale } from '../../utils/strip/correction';
import { LINE_LENGTHS } from '../../utils/words/printCheck';
import { FractionKeys } from '../length/FractionKeys';

type Props = { scale: number; onCorrect: (scale: number) => void; onClose: () => void };

function Outcome({
  form: { verdict, needsStamp, stamp, isSubmitted },
}: {
  form: PrintCheckForm;
}): ReactElement | null {
  const { t } = useWords();
  const hasNotice = verdict !== null || needsStamp || stamp === 'other';
  const view = useRevealWhen(verdict !== null && isSubmitted);
  if (!hasNotice) return null;
  return (
    <Box ref={view} collapsable={false}>
      {needsStamp && <Notice role="alert" title={t('strip.check.chooseSheet')} />}
      {stamp === 'other' && <Notice role="alert" tone="caution" title={t('strip.check.olderSheet')} />}
      {verdict && (
        <Notice
          testID="print-check-result"
          role="alert"
          tone={verdict.tone}
          title={verdict.headline}
          message={verdict.detail}
        />
      )}
    </Box>
  );
}

export function PrintCheckDialog({ scale, onCorrect, onClose }: Props): ReactElement {
  const { t, unit } = useWords();
  const form = usePrintCheck(scale);
  const { newScale } = form;
  const stampOptions = STAMPS.map((value) => ({
    value,
    label: t(`strip.check.stamp.${value}`, { percent: formatScale(scale) }),
    testID: `print-check-stamp-${value}`,
  }));
  return (
    <Dialog
      title={t('strip.check.title')}
      cancelLabel={t('common.close')}
      confirmLabel={t(newScale === 1 ? 'strip.notice.resetInFull' : 'strip.check.correct')}
      onConfirm={newScale === null ? undefined : () => onCorrect(newScale)}
      onCancel={onClose}
    >
      {scale !== 1 && (
        <Stack gap="xs">
          <Text variant="label">{t('strip.check.whichSheet')}</Text>
          <Segmented
            label={t('strip.check.whichSheet')}
            options={stampOptions}
            value={form.stamp}
            onChange={form.setStamp}
          />
        </Stack>
      )}
      <Field
        testID="print-check-length"
        label={t('strip.check.length', { ...LINE_LENGTHS, unit })}
        hint={scale === 1 ? t('strip.check.hintUnstamped') : t('strip.check.hint')}
        error={form.error}
        inputMode="decimal"
        returnKeyType="done"
        value={form.text}
        onChangeText={form.setText}
        onSubmitEditing={() => form.submit(form.text)}
        onBlur={form.finishTyping}
      />
      {unit === 'in' && <FractionKeys text={form.text} onChange={form.submit} />}
      <Outcome form={form} />
    </Dialog>
  );
}
