import type { DivisionDef } from '../divisions/definition';
import { middlesOf } from '../divisions/pins';
import { crossingsWith, finalCirclesOf } from '../divisions/wraps';
import type { MapStage } from '../globe/mapScene';
import type { LineStyle } from '../globe/scene';
import { lengthOf } from '../length/share';
import { divisionName } from './names';
import type { Words } from './words';

type Entry = readonly [style: LineStyle, text: string];

export type MapExplanation = {
  readonly title: string;
  readonly entries: readonly Entry[];
  readonly note?: string;
};

function explainBase(division: DivisionDef, circumferenceMm: number, { t }: Words): MapExplanation {
  const { segments, keptCircles, temporaryCircles, gaugeMark } = division;
  const values = { circles: keptCircles.length, segments };
  return {
    title: t('map.legend.baseTitle', values),
    entries:
      temporaryCircles.length > 0
        ? [
            ['kept', t('map.legend.baseLines', values)],
            ['temporary', t('map.legend.temporary')],
          ]
        : [['kept', t('map.legend.baseAllKept', values)]],
    note: gaugeMark
      ? t(`map.legend.ghosts.${gaugeMark.sets}`, { length: lengthOf(gaugeMark.share, circumferenceMm) })
      : undefined,
  };
}

function explainFinal(division: DivisionDef, words: Words): MapExplanation {
  const { t } = words;
  const { segments, keptCircles, addedWraps, edges, centers } = division;
  const title = t('map.legend.finalTitle', {
    division: divisionName(division, words),
    circles: finalCirclesOf(division).length,
  });
  if (!division.isCombination)
    return { title, entries: [['kept', t('map.legend.simple', { circles: segments / 2 })]] };
  const entries: Entry[] = [
    ['kept', t('map.legend.kept', { circles: keptCircles.length })],
    ['added', t('map.legend.added', { circles: addedWraps.length })],
    ['keptEdge', t('map.legend.edges', { edges: edges.length, centers: centers.length })],
    ['sixWay', t('map.legend.sixWay', { crossings: crossingsWith(6, division).length })],
  ];
  const crossings = crossingsWith(4, division).length;
  const middles = middlesOf(division).map(({ label }) => label);
  return middles.length > 0
    ? {
        title,
        entries,
        note: t('map.legend.middles', { crossings, first: middles[0], last: middles[middles.length - 1] }),
      }
    : { title, entries: [...entries, ['fourWay', t('map.legend.fourWay', { crossings })]] };
}

export function explainMap(
  division: DivisionDef,
  stage: MapStage,
  circumferenceMm: number,
  words: Words,
): MapExplanation {
  if (stage === 'base') return explainBase(division, circumferenceMm, words);
  if (stage === 'final') return explainFinal(division, words);
  const { t } = words;
  return {
    title: t('map.legend.wrapTitle'),
    entries: [
      ['wrap', t('map.legend.wrap')],
      ['kept', t('map.legend.kept', { circles: division.keptCircles.length })],
      ['added', t('map.legend.addedSoFar', { count: stage })],
    ],
    note: t('map.legend.behind'),
  };
}
