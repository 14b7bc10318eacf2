import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../../components/Layout';
import { ScrollPane } from '../../../components/ScrollPane';
import { Segmented } from '../../../components/Segmented';
import { colors, space } from '../../../components/theme';
import { useWidthClass } from '../../../components/useWidthClass';
import { useWords } from '../../context/WordsContext';
import { useMap } from '../../hooks/useMap';
import { useDivision, useOpenProject } from '../../hooks/useProject';
import { mapScene } from '../../utils/globe/mapScene';
import { divisionName } from '../../utils/words/names';
import { Globe } from '../globe/Globe';
import { CenterDetails } from './CenterDetails';
import { CenterList } from './CenterList';
import { GlobeControls } from './GlobeControls';
import { MapLegend } from './MapLegend';
import { WrapStepper } from './WrapStepper';

const MODES = [
  { value: 'base', label: 'Base setup', testID: 'map-base' },
  { value: 'final', label: 'Final map', testID: 'map-final' },
] as const;

export function MapTab(): ReactElement {
  const project = useOpenProject((open) => open);
  const division = useDivision();
  const { circumferenceMm } = project;
  const { camera, stage, showStage, selected, select, turnTo } = useMap();
  const widthClass = useWidthClass();
  const { width, height } = useWindowDimensions();
  // A phone on its side has no height to spare for a panel below the ball.
  const isWide = widthClass === 'wide' || width > height;
  const scene = useMemo(
    () => mapScene(division, stage, circumferenceMm, selected),
    [division, stage, circumferenceMm, selected],
  );
  return (
    <View style={[layout.fill, isWide && styles.sideBySide]}>
      <View style={styles.ball}>
        {division.isCombination && (
          <Segmented
            label="Map"
            options={MODES}
            value={typeof stage === 'number' ? null : stage}
            onChange={showStage}
            style={styles.switch}
          />
        )}
        <View style={layout.fill}>
          <Globe
            testID="globe"
            scene={scene}
            camera={camera}
            description={`${divisionName(division, useWords())} ball. Drag or use the arrow keys to turn it.`}
            onTapPin={select}
          />
          <GlobeControls camera={camera} hasZoom={widthClass !== 'compact'} />
        </View>
      </View>
      <View style={[styles.panel, isWide ? styles.side : styles.below]}>
        {division.isCombination && <WrapStepper division={division} stage={stage} onChange={showStage} />}
        <ScrollPane>
          {selected && (
            <CenterDetails
              pin={selected}
              division={division}
              circumferenceMm={circumferenceMm}
              onTurnTo={turnTo}
            />
          )}
          <MapLegend division={division} stage={stage} circumferenceMm={circumferenceMm} />
          <CenterList division={division} selected={selected} onSelect={turnTo} />
        </ScrollPane>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  ball: { flex: 1 },
  switch: { alignSelf: 'center', width: 340, maxWidth: '92%', marginTop: space.sm },
  panel: { backgroundColor: colors.panel, borderColor: colors.hairline },
  side: { width: 340, maxWidth: '45%', borderLeftWidth: 1 },
  below: { height: '34%', borderTopWidth: 1 },
});
