import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useWords } from '../../context/WordsContext';
import { corner } from '../globe/corners';

type Props = { isOn: boolean; isCramped: boolean; onChange: (isOn: boolean) => void };

/** In the globe's corner, which has room only for an icon. */
export function ColorwaySwitch({ isOn, isCramped, onChange }: Props): ReactElement {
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
      style={corner('bottom', 'left', isCramped)}
      onPress={() => onChange(!isOn)}
    />
  );
}
