import type { Translated } from '../language';

export const backup: Translated<'backup'> = {
  title: 'バックアップ',
  copySuffix: '（読み込み）',
  export: {
    label: '書き出す',
    about:
      '保管中のものも含め、作品{{count}}件を1つのJSONファイル（編集できます）にまとめます。端末をなくしたときに残るのは、書き出したファイルだけです。',
    nothing: '書き出す作品がありません。',
    last: '前回の書き出し：{{date}}',
    never: '前回の書き出し：なし',
    leavesOut: {
      damaged: 'データが壊れている作品{{count}}件は書き出されません。',
      newer: '新しいバージョンで保存された作品{{count}}件は書き出されません。',
      strays: '一覧の外で見つかった作品{{count}}件は書き出されません。',
    },
    toFolder: 'フォルダに保存',
    noFolderPicker: 'この端末ではフォルダを選べません。',
    inFolder: '選んだフォルダにバックアップを保存しました。',
  },
  import: {
    title: '読み込む',
    about: '20 MBまで（1作品につき1 MBまで）のバックアップを選びます。内容を確かめてから保存します。',
    choose: 'ファイルを選ぶ',
    working: '処理中…',
    failed: '読み込めませんでした',
    done: '作品を{{count}}件読み込みました。',
    holds: 'このバックアップには作品が{{count}}件あります。',
    noneHere: 'この端末の作品と重なるものはありません。',
    alreadyHere:
      '{{count}}件はすでにこの端末にあります。「追加する」を選ぶと、別の名前のコピーとして加わります。',
    choices: '「追加する」では今の作品が残り、「すべて置き換える」では削除されます。',
    merge: '追加する',
  },
  replace: {
    label: 'すべて置き換える',
    question: '作品をすべて置き換えますか？',
    deletesNothing: 'この端末に、削除される作品はありません。',
    deletes: 'この端末の作品{{count}}件を削除します。元には戻せません。',
    deletesDamaged: 'データが壊れている作品{{count}}件は完全に削除されます。',
    keepsNewer: '新しいバージョンが必要な作品{{count}}件は残ります。',
    keepsStrays: '一覧の外で見つかった作品{{count}}件は残ります。',
  },
};
