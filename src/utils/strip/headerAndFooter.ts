import { range } from '../collections';
import type { Division } from '../divisions/table';
import { tickLength } from './bands';
import { formatScale, RULER_MM } from './printCheck';
import { FINE, HEAVY, label, line, REGULAR, upright, type Point, type Shape } from './shapes';
import { cutLine, landingLine, pinTarget, registrationMarks, setupMark } from './symbols';

// The parts of the sheet that are not cut out. Each is drawn from its own top left corner.

export const HEADER_HEIGHT = 19;
export const CALIBRATION_HEIGHT = 17;
export const FOOTER_HEIGHT = 20;

const BODY = 2.8;
const NOTICE_WIDTH = 84;
const CALIBRATION_LINE_MM = 50;

export type Heading = {
  name: string;
  division: Division;
  circumferenceMm: number;
  paperName: string;
  scale: number;
};

export function header(
  { name, division, circumferenceMm, paperName, scale }: Heading,
  width: number,
): Shape[] {
  const right = (text: string, y: number, size: number, isBold = false): Shape =>
    label(text, [width, y], size, { anchor: 'end', isBold });
  const facts = [`${division.code} `, `C = ${circumferenceMm} mm`, paperName];
  const stamp = `CORRECTED to ${formatScale(scale)} for one printer only`;
  return [
    label(name, [0, 5.6], 5.5, { fitWidth: width - NOTICE_WIDTH }),
    label(facts.join('  ·  '), [0, 11.5], 3.4),
    right('Print at 100% (Actual size)', 4.6, 4.2, true),
    right(`${paperName} paper, Fit to page off. Measure the rulers before use.`, 8.6, 2.6),
    ...(scale === 1 ? [] : [right(stamp, 12.6, 3, true)]),
    line([0, 14.5], [width, 14.5], HEAVY),
  ];
}

/** One stroke with fine end ticks, so that its length is the distance between them. */
const ruler = (lengthMm: number, y: number): Shape[] => [
  line([0, y], [lengthMm, y], REGULAR),
  upright(0, y - 2.4, y + 1.2, FINE),
  upright(lengthMm, y - 2.4, y + 1.2, FINE),
];

export function calibration(): Shape[] {
  const inner = range(RULER_MM).slice(1);
  return [
    ...ruler(RULER_MM, 5.5),
    ...inner.map((x) => upright(x, 5.5 - tickLength(x), 5.5, FINE)),
    ...inner.filter((x) => x % 10 === 0).map((x) => label(`${x}`, [x, 3], 2.2, { anchor: 'middle' })),
    label(`${RULER_MM} mm`, [RULER_MM + 2, 5.8], 3.2, { isBold: true }),
    ...ruler(CALIBRATION_LINE_MM, 13),
    label(`${CALIBRATION_LINE_MM} mm`, [CALIBRATION_LINE_MM + 2, 13.3], 3.2, { isBold: true }),
    label(
      'Calibration: measure both between the end ticks. If either is off, use Check my print in the app.',
      [68, 13.3],
      BODY,
    ),
  ];
}

const LEGEND: readonly (readonly [string, (spot: Point) => Shape[]])[] = [
  ['Pin target', pinTarget],
  ['Setup mark: C/4 obi, C/2 south pole', setupMark],
  ['Cut line', ([x, y]) => [cutLine(x, y - 2, y + 2)]],
  ['Landing line', ([x, y]) => [landingLine(x, y - 2, y + 2)]],
  ['Registration marks', (spot) => [...registrationMarks(spot, 1.2, -1), ...registrationMarks(spot, 1.2, 1)]],
];
const LEGEND_LEFTS = [2.5, 28, 86, 106, 134];

const GAUGE_USE = {
  simple: 'Swing the gauge from each pole to set the obi.',
  c8: 'Swing the gauge from each center to set the obi and the middle of each edge.',
  c10: 'The gauge sets the obi, then the centers: odd lines from N, even lines from S.',
};

export function footer(division: Division, width: number): Shape[] {
  const gaugeUse = GAUGE_USE[division.wording];
  const steps = [
    'Measure the rulers. Cut out each piece, through the middle of any heavy cut line.',
    'Glue each cut end onto the tab with the same J number: edge on the dashed line, both black diamonds closed.',
    `Pin target 1 to N and set S at C/2. ${gaugeUse} Lay the strip round the obi and pin each target.`,
  ];
  return [
    line([0, 0], [width, 0], FINE),
    ...LEGEND.flatMap(([text, symbol], at) => [
      ...symbol([LEGEND_LEFTS[at], 4.2]),
      label(text, [LEGEND_LEFTS[at] + 3.6, 5.2], BODY),
    ]),
    label('Planning reference: measure the real ball.', [width, 5.2], 2.6, { anchor: 'end' }),
    ...steps.flatMap((step, at) => [
      label(`${at + 1}.`, [0, 10.8 + 4.1 * at], BODY, { isBold: true }),
      label(step, [4, 10.8 + 4.1 * at], BODY),
    ]),
  ];
}
