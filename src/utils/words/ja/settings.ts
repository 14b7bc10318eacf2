import type { Translated } from '../language';

export const settings: Translated<'settings'> = {
  title: '設定',
  language: '言語',
  languageHint: '画面と、印刷する紙テープの言語です。選ぶまでは、端末の言語に合わせます。',
  unit: '単位',
  unitHint: 'この端末で表示、入力する長さの単位です。変えても、測定値や点検の結果は変わりません。',
  units: { mm: 'ミリ', cm: 'センチ', in: 'インチ' },
  switchTo: { mm: '単位をmmにする', cm: '単位をcmにする', in: '単位をインチにする' },
};
