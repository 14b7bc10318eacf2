import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { ZOOM_STEP } from '../../hooks/useWheelAndKeys';
import type { GlobeCamera } from '../../utils/globe/camera';

type Props = { camera: GlobeCamera; hasZoom: boolean; onReset?: () => void };

export function GlobeControls({ camera, hasZoom, onReset }: Props): ReactElement {
  const { t } = useWords();
  return (
    <Stack gap="xs" style={styles.corner}>
      {hasZoom && (
        <>
          <Button label={t('common.zoomIn')} icon="add" iconOnly onPress={() => camera.zoomBy(ZOOM_STEP)} />
          <Button
            label={t('common.zoomOut')}
            icon="remove"
            iconOnly
            onPress={() => camera.zoomBy(1 / ZOOM_STEP)}
          />
        </>
      )}
      <Button label={t('map.resetView')} icon="refresh" iconOnly onPress={onReset ?? camera.reset} />
    </Stack>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', right: space.sm, bottom: space.sm } });
