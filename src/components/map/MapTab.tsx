import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../../components/Box';
import { layout } from '../../../components/Layout';
import { ScrollPane } from '../../../components/ScrollPane';
import { Segmented } from '../../../components/Segmented';
import { colors, space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useMap } from '../../hooks/useMap';
import { useMapColorway } from '../../hooks/useMapColorway';
import { useDivision, useOpenProject } from '../../hooks/useProject';
import { mapScene } from '../../utils/globe/mapScene';
import { divisionName } from '../../utils/words/names';
import { Globe } from '../globe/Globe';
import { GlobeControls } from '../globe/GlobeControls';
import { paintOf, PLAIN_PAINT } from '../globe/paint';
import { useGlobeLayout } from '../globe/useGlobeLayout';
import { ColorwaySwitch } from './ColorwaySwitch';
import { MapPanel } from './MapPanel';
import { WrapStepper } from './WrapStepper';

const MODES = ['base', 'final'] as const;

export function MapTab(): ReactElement {
  useKeepAwake();
  const words = useWords();
  const { t } = words;
  const division = useDivision();
  const circumferenceMm = useOpenProject((project) => project.circumferenceMm);
  const { camera, stage, showStage, selection, tapPin, turnTo } = useMap();
  const { isChosen, shown, show } = useMapColorway();
  const paint = shown ? paintOf(shown) : PLAIN_PAINT;
  const { isBeside, isCramped } = useGlobeLayout();
  return (
    <Box style={[layout.fill, isBeside && styles.sideBySide]}>
      <Box style={layout.fill}>
        {division.isCombination && (
          <Segmented
            label={t('map.modes')}
            options={MODES.map((mode) => ({ value: mode, label: t(`map.${mode}`), testID: `map-${mode}` }))}
            value={typeof stage === 'number' ? null : stage}
            onChange={showStage}
            style={[styles.switch, isCramped && styles.snug]}
          />
        )}
        <Box style={[layout.fill, layout.layer]}>
          <Globe
            testID="globe"
            scene={mapScene(division, stage, circumferenceMm, selection?.pin ?? null)}
            camera={camera}
            description={t('map.globe', { division: divisionName(division, words) })}
            paint={paint}
            onTapPin={tapPin}
          />
          {isChosen && <ColorwaySwitch isOn={shown !== null} isCramped={isCramped} onChange={show} />}
          <GlobeControls camera={camera} hasZoom={!(isCramped && isBeside)} isCramped={isCramped} />
        </Box>
      </Box>
      <Box style={[styles.panel, isBeside ? styles.side : styles.below]}>
        {division.isCombination && (
          <WrapStepper wraps={division.addedWraps} stage={stage} onChange={showStage} />
        )}
        <ScrollPane isTight style={isBeside ? layout.fill : isCramped ? styles.shortPane : styles.tallPane}>
          <MapPanel
            division={division}
            circumferenceMm={circumferenceMm}
            stage={stage}
            selection={selection}
            turnTo={turnTo}
            paint={paint}
            isCramped={isCramped}
          />
        </ScrollPane>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  switch: { alignSelf: 'center', width: 340, maxWidth: '92%', marginTop: space.sm },
  snug: { marginTop: space.xs },
  panel: { backgroundColor: colors.panel, borderColor: colors.hairline },
  side: { width: 340, maxWidth: '54%', borderLeftWidth: 1 },
  below: { maxHeight: '50%', borderTopWidth: 1 },
  // The list's one line and a pin's details, whole.
  shortPane: { height: 188 },
  tallPane: { height: 400 },
});
