import type { Translated } from '../language';

export const refusal: Translated<'refusal'> = {
  fileTooLarge: 'ファイルが、バックアップの上限の20 MBを超えています。',
  exportTooLarge: 'バックアップが20 MBを超えてしまいます。作品かメモを減らしてください。',
  projectTooLarge: '1つの作品に保存できるのは1 MBまでです。',
  notText: 'UTF-8またはUTF-16のテキストではありません。UTF-8で保存し直してください。',
  empty: 'ファイルが空です。',
  notJson:
    '{{line, plain}}行目がJSONとして正しくありません。その行と1つ上の行で、カンマの過不足、かっこ、全角や飾りの引用符を確かめてください。',
  notBackup: '手まりプランニングのバックアップファイルではありません。',
  notProject: '{ }で囲んだオブジェクトにしてください。',
  field: '{{field}}が{{found}}になっています。{{allowed}}にしてください。',
  missingField: '{{field}}がありません。{{allowed}}を指定してください。',
  project: '{{position, plain}}件目の作品：{{reason}}',
  namedProject: '{{position, plain}}件目の作品「{{name}}」：{{reason}}',
  /** Each is a noun, to stand before にしてください. */
  allowed: {
    object: '{ }で囲んだオブジェクト',
    list: '[ ]で囲んだリスト',
    flag: 'trueかfalse',
    only: '{{value}}',
    oneOf: '{{values}}のいずれか',
    identifier: '1〜100文字の文字列',
    name: '1〜{{nameLength, plain}}文字の文字列',
    noteText: '{{noteLength, plain}}文字以内の文字列',
    circumference: '{{leastMm, plain}}〜{{mostMm, plain}} mmの値（小数第1位まで）',
    reading: '0より大きく{{mostMm, plain}} mm以下の値',
    index: '0以上の整数',
    hex: '#1F2F54のようなカラーコード',
    date: '2027-01-03T09:30:00Zのような、タイムゾーン付きのISO形式の日時',
    usedOnce: 'ほかと重ならない値',
    oneChosen: 'trueの配色が1つまでになる値',
    below: '{{division}}の{{of}}の項目に合わせて0〜{{last, plain}}',
    none: '{{division}}には{{of}}の項目がないため、指定なし',
    ownerId: 'この作品のid（{{id}}）',
  },
};
