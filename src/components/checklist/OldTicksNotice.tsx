import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';

type Props = { count: number; circumferenceMm: number; onKeep: () => void; onUntick: () => void };

export function OldTicksNotice({ count, circumferenceMm, onKeep, onUntick }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Notice
      testID="checklist-old-size"
      tone="caution"
      title={t('steps.oldSize.title', { count })}
      message={t('steps.oldSize.message', { circumference: circumferenceMm })}
      style={styles.notice}
    >
      <Row wraps>
        <Button label={t('steps.oldSize.keep')} onPress={onKeep} />
        <Button label={t('steps.oldSize.untick')} onPress={onUntick} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ notice: { margin: space.sm, marginBottom: 0 } });
