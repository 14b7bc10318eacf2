import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Box } from '../../../components/Box';
import { Stack } from '../../../components/Layout';
import { useReveal } from '../../../components/ScrollPane';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import type { MapState } from '../../hooks/useMap';
import type { Division } from '../../utils/divisions/table';
import { explainMap } from '../../utils/words/mapLegend';
import { Legend } from '../globe/Legend';
import type { Paint } from '../globe/paint';
import { PinDetails } from './PinDetails';
import { PinList } from './PinList';

type Props = Pick<MapState, 'stage' | 'selection' | 'turnTo'> & {
  division: Division;
  circumferenceMm: number;
  paint: Paint;
  isCramped: boolean;
};

/**
 * The list comes first, so that nothing that opens or closes can move it under the finger.
 * A pin's details head the second column, where a long list cannot push them out of sight.
 */
export function MapPanel({
  division,
  circumferenceMm,
  stage,
  selection,
  turnTo,
  paint,
  isCramped,
}: Props): ReactElement {
  const { title, entries, note } = explainMap(division, stage, circumferenceMm, useWords());
  const details = useRef<View>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (!selection?.isFromGlobe) return;
    reveal(details.current);
    return () => reveal(null);
  }, [selection, reveal]);

  return (
    <Box style={[styles.columns, isCramped && styles.cramped]}>
      <Box style={styles.column}>
        <PinList
          division={division}
          isBase={stage === 'base'}
          selected={selection?.pin ?? null}
          isOneLine={isCramped}
          onSelect={turnTo}
        />
      </Box>
      <Stack gap={isCramped ? 'sm' : 'lg'} style={styles.column}>
        {selection && (
          <Box ref={details} collapsable={false}>
            <PinDetails
              pin={selection.pin}
              division={division}
              circumferenceMm={circumferenceMm}
              onTurnTo={turnTo}
            />
          </Box>
        )}
        <Stack testID="map-legend" gap="xs">
          <Text variant="heading">{title}</Text>
          <Legend entries={entries} paint={paint} />
          {note !== undefined && <Text variant="small">{note}</Text>}
        </Stack>
      </Stack>
    </Box>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg, padding: space.lg },
  cramped: { gap: space.xs, paddingVertical: space.sm, paddingHorizontal: space.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
