import type { DivisionDef, Pin, Step } from '../divisions/definition';
import { markingThread, obiPositions } from '../divisions/lengths';
import { allPins, N, oppositeOf } from '../divisions/pins';
import { rowsOfKind } from '../divisions/rows';
import { lengthOf } from '../length/share';
import type { Words } from './words';

export type StepWords = { readonly title: string; readonly text: string };

/** A pin of a step, with what the maker must know of it. */
export type PinNote = { readonly pin: Pin; readonly text: string };

export function describeStep(
  step: Step,
  division: DivisionDef,
  circumferenceMm: number,
  { t }: Words,
): StepWords {
  const { code, pins, wraps, tapes, crossings } = step;
  const [first = N] = pins;
  const values = {
    count: wraps.length,
    pins: pins.length,
    crossings: crossings.length,
    first: first.label,
    last: (pins.at(-1) ?? first).label,
    opposite: oppositeOf(first, allPins(division)).label,
    color: t(`division.color.${first.color}`),
    length: tapes.length > 0 ? lengthOf(tapes[0].share, circumferenceMm) : circumferenceMm,
    thread: markingThread(division, circumferenceMm).length,
    routes: rowsOfKind(division, 'pole').length,
    segments: division.segments,
    edges: division.edges.length,
    pairs: division.oppositePairs.length,
  };
  return { title: t(`steps.step.${code}.title`, values), text: t(`steps.step.${code}.text`, values) };
}

export function pinNotes(
  { listing, pins, removes }: Step,
  division: DivisionDef,
  circumferenceMm: number,
  { t }: Words,
): PinNote[] {
  if (listing === null) return [];
  const positions = obiPositions(division, circumferenceMm);
  return pins.flatMap((pin, at) => {
    const alike = pins.filter(({ color }) => color === pin.color);
    const isSaid = (listing === 'tally' && pin !== alike[0]) || (listing === 'positions' && at === 0);
    if (isSaid) return [];
    const text = t(`steps.pin.${listing}`, {
      label: pin.label,
      color: t(`division.color.${pin.color}`),
      pins: alike.length,
      length: positions[at],
      from: removes[at]?.label,
    });
    return { pin, text };
  });
}
