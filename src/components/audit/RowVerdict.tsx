import type { ReactElement } from 'react';
import { Icon, TONE_ICONS } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { DeviationBar } from './DeviationBar';

type Props = { deviationMm: number; limitMm: number; isOutlier: boolean };

export function RowVerdict({ deviationMm, limitMm, isOutlier }: Props): ReactElement {
  const { t, length } = useWords();
  const tone = isOutlier ? 'fail' : 'pass';
  return (
    <>
      <Row gap="xs">
        <Icon name={TONE_ICONS[tone]} color={colors[tone]} size={18} />
        <Text variant="strong" color={colors[tone]}>
          {length(deviationMm, 'deviation')}
        </Text>
        <Text variant="small" color={colors[tone]}>
          {t(isOutlier ? 'audit.outlier' : 'audit.ok')}
        </Text>
      </Row>
      <DeviationBar deviationMm={deviationMm} toleranceMm={limitMm} color={colors[tone]} />
    </>
  );
}
