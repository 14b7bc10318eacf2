import { divisionName } from '../words/names';
import { formatScale } from './correction';
import type { Paper } from './paper';
import { HEAVY, label, line, type Block, type Shape } from './shapes';
import type { Subject } from './subject';

const NOTICE_WIDTH = 80;
const GUTTER = 4;

export function header(subject: Subject, paper: Paper, scale: number, width: number): Block {
  const { name, division, circumferenceMm, words } = subject;
  const { t } = words;
  const facts = {
    code: division.code,
    division: divisionName(division, words),
    circumferenceMm,
    paper: t(`sheet.paper.${paper}`),
  };
  const ownWidth = width - NOTICE_WIDTH - GUTTER;
  const notice = (text: string, y: number, size: number, isBold = false): Shape =>
    label(text, [width, y], { size, width: NOTICE_WIDTH, anchor: 'end', isBold });
  return {
    height: 14,
    shapes: [
      label(name, [0, 5.2], { size: 5.5, width: ownWidth }),
      label(t('sheet.facts', facts), [0, 11.2], { size: 3.4, width: ownWidth }),
      notice(t('sheet.actualSize'), 4, 4.2, true),
      notice(t('sheet.printing', facts), 8, 2.6),
      ...(scale === 1 ? [] : [notice(t('sheet.stamp', { percent: formatScale(scale) }), 12.1, 3.2, true)]),
      line([0, 14], [width, 14], HEAVY),
    ],
  };
}
