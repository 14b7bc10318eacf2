import type { Translated } from '../language';

export const strip: Translated<'strip'> = {
  paper: { label: '用紙', a4: 'A4', letter: 'レター' },
  print: '印刷',
  share: '共有',
  shareTrueSize: '原寸で共有',
  sharedTrueSize: 'このファイルは補正なしの原寸です。このプリンターでは「印刷」を使ってください。',
  noPrinting: 'ここでは印刷も共有もできません。',
  printTheFile: 'ここでは印刷できないため、ファイルでお渡しします。100%で印刷してください。',
  printTheCorrectedFile:
    'ここでは印刷できないため、{{percent}}に補正したファイルでお渡しします。同じプリンター、同じ設定で印刷してください。',
  correctedFileName: '{{code}} 補正 {{percent}} {{name}}',
  nameLost: 'この端末では名前の一部を描けませんでした。その文字は「?」で印刷されます。',
  preview: {
    description: 'プレビュー：地割りテープ{{count}}本、極ゲージ、確認用の目盛り2本',
    upAndDown: '用紙（上下）',
    leftAndRight: '用紙（左右）',
  },
  notice: {
    pane: '印刷の前に',
    body: '{{paper}}用紙を使い、「用紙に合わせる」はオフにします。使う前に{{lineMm, fine}}の確認線を測ってください。',
    corrected: '「印刷」はこのプリンター用に{{percent}}に補正されます。「共有」は原寸のままです。',
    reset: '補正を解除',
    resetInFull: '印刷の補正を解除',
    saved: '{{percent}}に補正しました。印刷し直して、新しい用紙を確かめてください。',
    removed: '印刷を原寸に戻しました。',
  },
  check: {
    title: '印刷を確認',
    whichSheet: 'どの用紙を測りましたか？補正した用紙は、右上に「補正済み」と出ています。',
    stamp: { none: '補正なし', present: '{{percent}}に補正', other: 'その他' },
    chooseSheet: '上で用紙を選ぶと、結果が出ます。',
    olderSheet: 'それは以前の補正で印刷した用紙です。印刷し直して測ってください。',
    length: '{{rulerMm, fine}}か{{lineMm, fine}}の線の実測（{{unit}}）',
    hint: 'かたい物差しで、端の線から端の線までを測ります。',
    hintUnstamped: '「補正済み」の表示がない用紙を使い、かたい物差しで端の線から端の線までを測ります。',
    neitherLine: 'どちらの線にも合いません。{{rulerMm, fine}}か{{lineMm, fine}}に近い値になるはずです。',
    good: 'このまま使えます。',
    lineIsRight: '{{lineMm, fine}}の確認線は合っています。',
    tooShort: 'このテープは{{error}}短いので、使わないでください。',
    tooLong: 'このテープは{{error}}長いので、使わないでください。',
    precision:
      '{{stepMm, tolerance}}単位で測ると、{{circumferenceMm, fine}}のテープを約{{doubtMm, tolerance}}の精度で確かめられます。',
    coarseLine:
      '許容誤差の{{toleranceMm, tolerance}}より粗いので、{{rulerMm, fine}}の目盛りも測ってください。',
    coarseRuler: '許容誤差の{{toleranceMm, tolerance}}より粗いので、貼り合わせたテープも測ってください。',
    withinTolerance:
      '許容誤差の{{toleranceMm, tolerance}}には収まりますが、正しく印刷された目盛りなら誤差は{{stepMm, tolerance}}以内です。この印刷は倍率がずれていて、待ち針を打つときの余裕がなくなります。',
    cause: {
      otherPaper:
        '{{paper}}用のページが、{{otherPaper}}用紙に合わせて印刷されたようです。プリンターに入っている用紙を選んでください。',
      feed: 'プリンターの紙送りが少しずれているようです。',
      enlarged: 'フチなし印刷か、用紙いっぱいに広げる設定で拡大されたようです。',
      fitToPage: '「用紙に合わせる」がオンのようです。100%か「実際のサイズ」を選んでください。',
      layout: '縦向き、小さい用紙、または複数ページを1枚にまとめる設定で印刷されたようです。',
      correction: 'この印刷には補正が合っていません。プリンターか設定が変わったのかもしれません。',
    },
    remedy: {
      measureRuler:
        '続けて{{rulerMm, fine}}の目盛りを測り、入力してください。短い確認線では、正確に補正できません。',
      tooFar: '{{percent}}を超えるズレは、ここでは補正できません。',
      alreadyCorrected:
        'このズレはすでに補正してあります。印刷し直して、「補正済み」の用紙を測ってください。',
      reset: 'このプリンターは補正なしで原寸になります。補正したままだと、寸法がずれます。',
      correct:
        '印刷画面で倍率を変えられないときは、アプリで{{percent}}に補正できます。補正したら印刷し直して、もう一度確かめてください。',
    },
    correct: 'このプリンター用に補正',
  },
};
