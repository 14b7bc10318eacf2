import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { space } from '../../../components/theme';
import { ZOOM_STEP } from '../../hooks/useWheelAndKeys';
import type { GlobeCamera } from '../../utils/globe/camera';

export function GlobeControls({ camera, hasZoom }: { camera: GlobeCamera; hasZoom: boolean }): ReactElement {
  return (
    <Stack gap="xs" style={styles.corner}>
      {hasZoom && <Button label="Zoom in" icon="add" iconOnly onPress={() => camera.zoomBy(ZOOM_STEP)} />}
      {hasZoom && (
        <Button label="Zoom out" icon="remove" iconOnly onPress={() => camera.zoomBy(1 / ZOOM_STEP)} />
      )}
      <Button label="Reset view" icon="refresh" iconOnly onPress={camera.reset} />
    </Stack>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', right: space.sm, bottom: space.sm } });
