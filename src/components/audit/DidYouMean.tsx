import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useChangeSettings, useWords } from '../../context/WordsContext';
import { useAttempt } from '../../hooks/useAttempt';
import type { Meaning } from '../../utils/length/likelyMeaning';
import { meaningName } from '../../utils/words/inputProblem';

type Props = { meaning: Meaning; onAccept: () => Promise<boolean> };

/** For a reading that fits in another unit, or with its point elsewhere. */
export function DidYouMean({ meaning, onAccept }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const changeSettings = useChangeSettings();
  const attempt = useAttempt();
  const { valueMm, unit } = meaning;
  const isOtherUnit = unit !== words.unit;
  const offer = isOtherUnit ? meaningName(meaning, words) : words.length(valueMm, 'typed');
  return (
    <Row wraps style={styles.offers}>
      <Button label={t('input.didYouMean', { offer })} isOneShot onPress={onAccept} />
      {isOtherUnit && (
        <Button
          label={t(`settings.switchTo.${unit}`)}
          kind="quiet"
          isOneShot
          onPress={async () => (await onAccept()) && attempt(changeSettings({ unit }))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ offers: { width: '100%' } });
