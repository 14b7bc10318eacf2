import type { Translated } from '../language';

export const about: Translated<'about'> = {
  title: 'このアプリについて',
  reference: {
    title: '寸法は目安です',
    text: '寸法はすべて、ゆがみのない球として計算しています。お手元のまりの実測や、先生のご指導に代わるものではありません。',
  },
  scope: {
    title: '地割り専用です',
    text: '手まりプランニングで扱うのは地割りだけです。かがり模様は載せていません。',
  },
  privacy: {
    title: 'プライバシー',
    text: 'オフラインで使えます。アカウント、広告、利用状況の解析、追跡はありません。書き出し、共有、印刷をしない限り、データがこの端末の外に出ることはありません。',
  },
  backup: {
    title: 'バックアップを取りましょう',
    text: '作品はこの端末だけに保存され、端末のクラウドバックアップには入りません。端末をなくしたときに残るのは、書き出したファイルだけです。メニューの「バックアップ」から書き出せます。',
  },
  translation: {
    title: '日本語訳について',
    text: '日本語訳はAIモデルが作成したもので、日本語を母語とする人の確認は受けていません。お使いの本や教室とは、呼び方が違うことがあります。',
  },
  fonts: {
    title: 'フォント',
    text: 'IBM Plex SansとZen Kaku Gothic Newを、SIL Open Font Licenseに基づいて使用しています。',
  },
};
