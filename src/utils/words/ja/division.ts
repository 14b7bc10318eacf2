import type { Translated } from '../language';

export const division: Translated<'division'> = {
  name: { simple: '単純{{segments, plain}}等分', c8: '8等分の組み合わせ', c10: '10等分の組み合わせ' },
  color: {
    white: '白',
    black: '黒',
    yellow: '黄色',
    blue: '青',
    orange: 'オレンジ',
    purple: '紫',
    teal: '青緑',
    pink: 'ピンク',
    grey: '灰色',
  },
  pinWithColor: '{{label}}（{{color}}）',
  midway: '{{pins}}の中間',
  routeOver: '{{pins}} {{place}}経由',
  roundObi: '赤道を1周',
  roundPoles: '両極と{{place}}を1周',
};
