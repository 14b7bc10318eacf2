import divisions from './cases/divisions.json';
import { arcOn, scatterOf, stepFrom, type Point, type Random, type Surface } from './surface';

// A ball simulator that shares no code with the app. It lays a tape between displaced pins.

export { seededRandom, tangent } from './surface';

type Pins = Record<string, Point>;
export type Code = keyof typeof divisions | 'S12' | 'S16';
export type Ball = Surface & { code: Code; pins: Pins };
export type Kind = 'girth' | 'pole' | 'height' | 'segment' | 'edge';
export type Row = { kind: Kind; index: number; path: (string | Point)[] };
export type SimulatedReadings = Record<Kind, number[]> & {
  division: Code;
  circumferenceMm: number;
  toleranceMm: number;
};

const STEADY_READING_MM = 0.3;

export const onEquator = (turns: number): Point => [
  Math.cos(2 * Math.PI * turns),
  Math.sin(2 * Math.PI * turns),
  0,
];

export const movePin = (ball: Ball, label: string, moveMm: readonly number[]): Ball => ({
  ...ball,
  pins: { ...ball.pins, [label]: stepFrom(ball.pins[label], moveMm, ball) },
});

const obiOf = (segments: number): Pins =>
  Object.fromEntries(Array.from({ length: segments }, (_, at) => [`E${at + 1}`, onEquator(at / segments)]));

export function layoutOf(code: Code): { segments: number; centers: Pins; edges: string[][] } {
  if (code === 'C8' || code === 'C10') return divisions[code];
  const segments = Number(code.slice(1));
  return { segments, centers: { N: [0, 0, 1], S: [0, 0, -1], ...obiOf(segments) }, edges: [] };
}

export function idealBall(code: Code, circumferenceMm: number): Ball {
  const { segments, centers } = layoutOf(code);
  return { code, circumferenceMm, bulges: [], pins: { ...obiOf(segments), ...centers } };
}

/** In the order of entry. */
export function rowsOf(code: Code): Row[] {
  const { segments, centers, edges } = layoutOf(code);
  const obi = Object.keys(obiOf(segments));
  const quarters = [0, 1, 2, 3].map((at) => onEquator(at / 4));
  const paths: Record<Kind, Row['path'][]> = {
    girth: [
      [...quarters, quarters[0]],
      ...[0, 1].map((at) => [centers.N, quarters[at], centers.S, quarters[at + 2], centers.N]),
    ],
    pole: quarters.map((over) => ['N', over, 'S']),
    height: edges.length > 0 ? [] : obi.map((label) => ['N', label]),
    segment: obi.map((label, at) => [label, obi[(at + 1) % segments]]),
    edge: edges,
  };
  return (Object.keys(paths) as Kind[]).flatMap((kind) =>
    paths[kind].map((path, index) => ({ kind, index, path })),
  );
}

export function lengthOn(ball: Ball, path: Row['path']): number {
  const points = path.map((stop) => (typeof stop === 'string' ? ball.pins[stop] : stop));
  return points.slice(1).reduce((total, point, at) => total + arcOn(ball, points[at], point), 0);
}

export function readingsBy({ code, circumferenceMm }: Ball, read: (row: Row) => number): SimulatedReadings {
  const values: Record<Kind, number[]> = { girth: [], pole: [], height: [], segment: [], edge: [] };
  for (const row of rowsOf(code)) values[row.kind].push(read(row));
  return { division: code, circumferenceMm, toleranceMm: 2, ...values };
}

/** Without `random` the readings are exact. */
export const measure = (ball: Ball, random?: Random): SimulatedReadings =>
  readingsBy(ball, ({ path }) => {
    const lengthMm = lengthOn(ball, path);
    return random ? Math.round(2 * (lengthMm + scatterOf(STEADY_READING_MM, random))) / 2 : lengthMm;
  });
