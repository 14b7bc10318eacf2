import type { Translated } from '../language';

export const input: Translated<'input'> = {
  notALength: '{{exampleMm, tapeFigure}}のように、長さを入力してください。',
  thousand: '{{digits}}は1とも1000とも読めます。どちらかを入力してください。',
  noCircumference: 'まりの円周を入力してください。',
  firstOffer: '{{offer}}（{{valueMm, fine}}）のことですか？',
  otherOffer: 'それとも{{offer}}（{{valueMm, fine}}）ですか？',
  didYouMean: '{{offer}}ですか？',
  diameter:
    '直径ではありませんか？直径{{typed}}なら、円周は約{{round}}です。土台まりのまわりを1周測って、その長さを入力してください。',
  fractions: 'インチの分数',
  circumference:
    '円周は{{leastMm, fineFigure}}〜{{mostMm, fine}}の範囲で、0.1 mm単位までで入力してください。',
  reading: '測定値は0より大きく、{{mostMm, fine}}以下にしてください。',
  name: '名前は1〜{{nameLength, plain}}文字にしてください。',
  noteText: 'メモは{{noteLength, plain}}文字までです。',
  emptyNote: 'メモを入力してください。',
  refused: '{{reason}}「{{typed}}」は保存されていません。',
  kept: '{{problem}}保存されている値は{{saved}}のままです。',
  notSaved: '保存できませんでした。',
  hex: '#1F2F54のようなカラーコードを入力してください。',
};
