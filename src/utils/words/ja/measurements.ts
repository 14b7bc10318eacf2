import type { Translated } from '../language';

export const measurements: Translated<'measurements'> = {
  circumference: '円周C（{{unit}}）',
  caveat:
    '円周{{circumferenceMm, fine}}のまりの目安です（{{stepMm, fine}}単位）。必ず実物を測って確かめてください。',
  edge: '中心から隣の中心まで',
  exactArc: '正確な弧の長さ、{{share}}',
  traditional:
    '{{length, tape}} · 昔ながらの目安（C/6）。{{shortfall, fine}}短いので、この長さでは待ち針を打たないでください。',
  makersRule: '{{length, tape}} · よく使われる計算（C/6 + C/100）。',
  pole: '北極から南極まで',
  obi: '極から赤道まで',
  segment: '赤道の間隔',
  positions: 'E1から赤道の各待ち針まで（{{unit}}）',
  crossing: {
    way4: { label: '中心から4方向の交点まで', note: '辺の中点' },
    way6: { label: '中心から6方向の交点まで', note: '3つの中心が作る三角の真ん中' },
  },
  thread: '地割りの糸',
  threadNote: '{{wraps, plain}}周分です。とめる分を足して切ります。',
  threadNoteWithObi:
    '{{wraps, plain}}周分です。とめる分と、赤道に仮糸をかけるならもう1周分を足して切ります。',
};
