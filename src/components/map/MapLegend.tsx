import type { ReactElement } from 'react';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Division } from '../../utils/divisions/table';
import { crossingsWith, finalCirclesOf } from '../../utils/divisions/wraps';
import type { MapStage } from '../../utils/globe/mapScene';
import { formatLength } from '../../utils/length/formatLength';
import { lengthOf } from '../../utils/length/share';
import { plural } from '../../utils/text';
import { Legend, type LegendEntry } from '../globe/Legend';

type Props = { division: Division; stage: MapStage; circumferenceMm: number };
type Explanation = { title: string; note?: string; entries: LegendEntry[] };

function explainBase(division: Division, circumferenceMm: number): Explanation {
  const distance = formatLength(lengthOf((division.gaugeMark ?? { share: [1, 4] }).share, circumferenceMm));
  const title = `Base setup: Simple ${division.segments}`;
  if (division.code === 'C8') {
    const note = `Dashed rings show the next 12 pins: the middle of each edge, ${distance} from its ends.`;
    return { title, note, entries: [['kept', '3 circles, all kept: lines 1 to 4 and the obi']] };
  }
  return {
    title,
    note: `Dashed rings show where the obi pins go next: odd ones ${distance} from N, even ones as far from S.`,
    entries: [
      ['kept', '5 circles through the poles: lines 1 to 10'],
      ['temporary', 'The obi is temporary'],
    ],
  };
}

function explain({ division, stage, circumferenceMm }: Props): Explanation {
  if (stage === 'base') return explainBase(division, circumferenceMm);
  const { keptCircles, addedWraps } = division;
  const finalCircles = finalCirclesOf(division);
  const kept: LegendEntry = ['kept', `${keptCircles.length} circles kept from the base`];
  if (stage !== 'final') {
    const entries: LegendEntry[] = [
      ['wrap', 'This wrap'],
      kept,
      ['added', `${plural(stage, 'wrap')} already added`],
    ];
    return { title: 'From base to final map', note: 'A dashed pin is behind the ball.', entries };
  }
  const title = `${division.code}: ${finalCircles.length} circles`;
  if (!division.isCombination)
    return { title, entries: [['kept', `${division.segments / 2} circles through the poles, and the obi`]] };
  return {
    title,
    entries: [
      kept,
      ['added', `${addedWraps.length} circles added`],
      [
        'keptEdge',
        `${division.edges.length} audited edges (heavy), between ${division.centers.length} centers`,
      ],
      ['sixWay', `${crossingsWith(6, division).length} six-way crossings`],
      ['fourWay', `${crossingsWith(4, division).length} four-way crossings`],
    ],
  };
}

export function MapLegend(props: Props): ReactElement {
  const { title, note, entries } = explain(props);
  return (
    <Stack testID="map-legend">
      <Text variant="heading">{title}</Text>
      <Legend entries={entries} />
      {note !== undefined && <Text variant="small">{note}</Text>}
    </Stack>
  );
}
