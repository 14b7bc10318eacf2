import type { Translated } from '../language';

export const palette: Translated<'palette'> = {
  add: '配色を追加',
  none: '配色はまだありません。追加すると、糸の色合わせを見比べられます。',
  new: '新しい配色',
  suggestedName: '配色{{number, plain}}',
  name: '配色の名前',
  choose: 'これにする',
  chosen: '選択中',
  rename: '名前を変更',
  renameTitle: '配色の名前を変更',
  hex: 'カラーコード',
  notSet: '未設定',
  picker: {
    shade: '鮮やかさと明るさ',
    shadeHint: 'ダブルタップで、鮮やかさと明るさを切り替えます',
    hue: '色合い',
  },
  slot: {
    baseWrap: '地巻き',
    markingThread: '地割りの糸',
    obi: '帯',
    accent1: '差し色1',
    accent2: '差し色2',
    accent3: '差し色3',
    accent4: '差し色4',
  },
};
