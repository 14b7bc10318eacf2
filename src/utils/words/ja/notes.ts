import type { Translated } from '../language';

export const notes: Translated<'notes'> = {
  add: 'メモを追加',
  none: 'メモはまだありません。使った糸や引き加減、気づいたことを残せます。',
  edit: '編集',
  label: 'メモ',
  count: '{{used, plain}}／{{most, plain}}文字',
  save: 'メモを保存',
  keptBoth: 'このメモは別のウインドウでも変更されました。両方とも残してあります。',
  discardTyped: '入力した内容を破棄しますか？',
  discardConsequence: 'まだ保存されていません。',
  discardOnLeaving: '保存していないメモを破棄しますか？',
  deleteQuestion: 'このメモを削除しますか？',
  deleted: 'メモを削除しました。',
};
