import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';

type Props = { isOn: boolean; onChange: (isOn: boolean) => void };

/** In the globe's corner, which has room only for an icon. */
export function ColorwaySwitch({ isOn, onChange }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Button
      testID="map-colorway"
      role="switch"
      aria-checked={isOn}
      label={t('map.showColorway')}
      icon={isOn ? 'color-palette' : 'color-palette-outline'}
      kind={isOn ? 'primary' : 'secondary'}
      iconOnly
      style={styles.corner}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', left: space.sm, bottom: space.sm } });
