import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { useWords } from '../../context/WordsContext';
import { ZOOM_STEP } from '../../hooks/useWheelAndKeys';
import type { GlobeCamera } from '../../utils/globe/camera';
import { corner } from './corners';

type Props = { camera: GlobeCamera; hasZoom: boolean; isCramped: boolean; onReset?: () => void };

/** One column in a corner. On a phone that would cover pins, so each button takes a corner of its own. */
export function GlobeControls({ camera, hasZoom, isCramped, onReset }: Props): ReactElement {
  const { t } = useWords();
  const buttons = (
    <>
      {hasZoom && (
        <>
          <Button
            label={t('common.zoomIn')}
            icon="add"
            iconOnly
            style={isCramped && corner('top', 'right', true)}
            onPress={() => camera.zoomBy(ZOOM_STEP)}
          />
          <Button
            label={t('common.zoomOut')}
            icon="remove"
            iconOnly
            style={isCramped && corner('top', 'left', true)}
            onPress={() => camera.zoomBy(1 / ZOOM_STEP)}
          />
        </>
      )}
      <Button
        label={t('map.resetView')}
        icon="refresh"
        iconOnly
        style={isCramped && corner('bottom', 'right', true)}
        onPress={onReset ?? camera.reset}
      />
    </>
  );
  return isCramped ? (
    buttons
  ) : (
    <Stack gap="xs" style={corner('bottom', 'right', false)}>
      {buttons}
    </Stack>
  );
}
