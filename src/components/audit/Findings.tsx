import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { layout, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import type { AuditView } from '../../hooks/useAudit';
import { useDivision, useOpenEdit } from '../../hooks/useProject';
import { focusOf, type Focus } from '../../utils/globe/auditScene';
import { toHalfMm } from '../../utils/length/decimal';
import { setFields } from '../../utils/project/edits';
import { isCircumference } from '../../utils/project/typedInput';
import { adviceFor } from '../../utils/words/advice';

type Props = AuditView & { onShow: (focus: Focus) => void };

export function Findings({ audit, readings, findings, onShow }: Props): ReactElement {
  const division = useDivision();
  const edit = useOpenEdit();
  return (
    <Stack testID="audit-findings" aria-live="polite">
      {findings.length === 0 && (
        <Text variant="small" color={colors.muted}>
          {audit.status === 'Complete'
            ? 'Nothing to correct.'
            : 'Nothing to correct so far. Advice appears here as soon as the readings point to a cause.'}
        </Text>
      )}
      {findings.map((finding, at) => {
        const { headline, detail } = adviceFor(finding, readings);
        const focus = focusOf(finding, division);
        const circumferenceMm = finding.kind === 'circumference' ? toHalfMm(finding.impliedMm) : 0;
        return (
          <Notice key={at} tone="caution" title={headline} message={detail}>
            {focus && (
              <Button
                label="Show on the ball"
                icon="globe-outline"
                kind="quiet"
                style={layout.start}
                onPress={() => onShow(focus)}
              />
            )}
            {isCircumference(circumferenceMm) && (
              <Button
                label={`Use ${circumferenceMm} mm`}
                style={layout.start}
                onPress={() => edit(setFields({ circumferenceMm }))}
              />
            )}
          </Notice>
        );
      })}
    </Stack>
  );
}
