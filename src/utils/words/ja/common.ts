import type { Translated } from '../language';

export const common: Translated<'common'> = {
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  deleteQuestion: '「{{name}}」を削除しますか？',
  deleted: '「{{name}}」を削除しました。',
  duplicate: '複製',
  copySuffix: 'のコピー',
  discard: '破棄する',
  keepEditing: '編集を続ける',
  save: '保存',
  undo: '元に戻す',
  zoomIn: '拡大',
  zoomOut: '縮小',
  sentenceSeparator: '',
  // Else a line would often break between a figure and its unit.
  spaceBeforeUnit: '\u00A0',
  listSeparator: '、',
  notSaved: '保存できませんでした。{{reason}}',
  didNotWork: 'うまくいきませんでした。{{reason}}',
  sharingUnavailable: 'この端末では共有できません。',
};
