import divisions from './cases/divisions.json';

// A ball simulator that shares no code with the app. It measures true arcs between displaced pins.

type Point = number[];
type Pins = Record<string, Point>;
export type Random = () => number;
export type Code = keyof typeof divisions | 'S12' | 'S16';
export type Ball = { code: Code; circumferenceMm: number; pins: Pins };
export type SimulatedReadings = {
  division: Code;
  circumferenceMm: number;
  toleranceMm: number;
  girth: number[];
  pole: number[];
  height: number[];
  segment: number[];
  edge: number[];
};

/** The Park–Miller generator. */
export function seededRandom(seed: number): Random {
  let state = (seed * 7919 + 104729) % 2147483647;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

const scatter = (random: Random): number =>
  0.3 * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
const inner = (a: Point, b: Point): number => a.reduce((total, value, axis) => total + value * b[axis], 0);
const resized = (a: Point, size: number): Point => a.map((value) => (value * size) / Math.hypot(...a));
const onEquator = (turns: number): Point => [Math.cos(2 * Math.PI * turns), Math.sin(2 * Math.PI * turns), 0];

/** The part of `direction` that lies along the ball at `point`, made `sizeMm` long. */
export const tangent = (point: Point, direction: Point, sizeMm: number): Point =>
  resized(
    direction.map((value, axis) => value - inner(direction, point) * point[axis]),
    sizeMm,
  );

export function movePin(ball: Ball, label: string, moveMm: readonly number[]): Ball {
  const radius = ball.circumferenceMm / (2 * Math.PI);
  const moved = ball.pins[label].map((value, axis) => value + moveMm[axis] / radius);
  return { ...ball, pins: { ...ball.pins, [label]: resized(moved, 1) } };
}

type Layout = { segments: number; centers: Pins; edges: string[][] };

const obiOf = (segments: number): Pins =>
  Object.fromEntries(Array.from({ length: segments }, (_, at) => [`E${at + 1}`, onEquator(at / segments)]));

export function layoutOf(code: Code): Layout {
  if (code === 'C8' || code === 'C10') return divisions[code];
  const segments = Number(code.slice(1));
  return { segments, centers: { N: [0, 0, 1], S: [0, 0, -1], ...obiOf(segments) }, edges: [] };
}

export function idealBall(code: Code, circumferenceMm: number): Ball {
  const { segments, centers } = layoutOf(code);
  return { code, circumferenceMm, pins: { ...obiOf(segments), ...centers } };
}

export const scatterPin = (ball: Ball, label: string, random: Random): Ball =>
  movePin(ball, label, [scatter(random), scatter(random), scatter(random)]);

/** Without `random` the readings are exact. */
export function measure({ code, circumferenceMm, pins }: Ball, random?: Random): SimulatedReadings {
  const { segments, edges } = layoutOf(code);
  const arc = (a: Point, b: Point): number =>
    (Math.acos(Math.min(1, inner(a, b))) * circumferenceMm) / (2 * Math.PI);
  const read = (length: number): number => (random ? Math.round(2 * (length + scatter(random))) / 2 : length);
  return {
    division: code,
    circumferenceMm,
    toleranceMm: 2,
    pole: [0, 1, 2, 3].map((at) => read(arc(pins.N, onEquator(at / 4)) + arc(onEquator(at / 4), pins.S))),
    segment: Array.from({ length: segments }, (_, at) =>
      read(arc(pins[`E${at + 1}`], pins[`E${((at + 1) % segments) + 1}`])),
    ),
    edge: edges.map(([a, b]) => read(arc(pins[a], pins[b]))),
    girth: [0, 1, 2].map(() => read(circumferenceMm)),
    height: Object.keys(edges.length > 0 ? {} : obiOf(segments)).map((label) =>
      read(arc(pins.N, pins[label])),
    ),
  };
}

export const FAULTS = ['none', 'one-pin', 'two-pins', 'misread', 'circumference'] as const;
export const faultsOf = (code: Code): (typeof FAULTS)[number][] =>
  FAULTS.filter((fault) => fault !== 'two-pins' || code.startsWith('C'));

type Truth = { kind: string; pin?: string; moveMm?: Point; row?: string; index?: number };

/** A ball made as those of cases/faulty-balls.json were. */
export function faultyBall(
  code: Code,
  fault: (typeof FAULTS)[number],
  random: Random,
): { ball: Ball; readings: SimulatedReadings; findings: Truth[] } {
  const between = (min: number, max: number): number => min + random() * (max - min);
  const eitherWay = (min: number, max: number): number => between(min, max) * (random() < 0.5 ? -1 : 1);
  const take = <T>(items: T[]): T => items.splice(Math.floor(random() * items.length), 1)[0];
  const isSimple = code.startsWith('S');
  const ideal = idealBall(code, Math.round(between(360, 1000)) / 2);
  let ball = Object.keys(ideal.pins).reduce((so, label) => scatterPin(so, label, random), ideal);
  const findings: Truth[] = [];

  const suspects = Object.keys(layoutOf(code).centers).filter((label) => !(isSimple && label === 'N'));
  const pinFaults = { 'one-pin': 1, 'two-pins': 2 }[fault as string] ?? 0;
  for (let count = 0; count < pinFaults; count++) {
    const pin = take(suspects);
    const [x, y] = ideal.pins[pin];
    const way = isSimple && pin !== 'S' ? [-y, x, 0] : [scatter(random), scatter(random), scatter(random)];
    const errorMm = tangent(ideal.pins[pin], way, eitherWay(3, 6));
    ball = movePin({ ...ball, pins: { ...ball.pins, [pin]: ideal.pins[pin] } }, pin, errorMm);
    findings.push({ kind: 'pin', pin, moveMm: errorMm.map((value) => -value) });
  }

  const readings = measure(ball, random);
  if (fault === 'circumference') {
    readings.circumferenceMm += Math.round(2 * eitherWay(7, 15)) / 2;
    findings.push({ kind: 'circumference' });
  }
  if (fault === 'misread') {
    const kinds = ['pole', 'segment', 'edge'] as const;
    const { row, index } = take(
      kinds.flatMap((kind) => readings[kind].map((_, at) => ({ row: kind, index: at }))),
    );
    readings[row][index] += Math.round(2 * eitherWay(5, 10)) / 2;
    findings.push({ kind: 'reading', row, index });
  }
  return { ball, readings, findings };
}
