import type { Translated } from '../language';

export const sheet: Translated<'sheet'> = {
  title: '{{name}}：{{code}}の地割りテープ、{{circumferenceMm, fine}}',
  titleCorrected: '{{name}}：{{code}}の地割りテープ、{{circumferenceMm, fine}}、{{percent}}に補正',
  facts: '{{division}}（{{code}}）  ·  円周C = {{circumferenceMm, fine}}  ·  {{paper}}',
  paper: { a4: 'A4', letter: 'レター' },
  actualSize: '100%（実際のサイズ）で印刷',
  printing: '{{paper}}用紙。「用紙に合わせる」はオフ。使う前に目盛りを測ります。',
  stamp: '{{percent}}に補正済み（このプリンター専用）',
  calibration: '寸法の確認：2本とも端から端まで測ります。合わないときは、アプリの「印刷を確認」を使います。',
  strip: {
    whole: '地割りテープ  ·  E1からE1まで{{circumferenceMm, fine}}で1周',
    piece: '地割りテープ {{number, plain}}/{{total, plain}}',
    firstPiece: '地割りテープ 1/{{total, plain}}  ·  E1からE1まで{{circumferenceMm, fine}}で1周',
  },
  gauge: {
    whole: '極ゲージ  ·  {{marks}}',
    piece: '極ゲージ {{number, plain}}/{{total, plain}}',
    firstPiece: '極ゲージ 1/{{total, plain}}  ·  {{marks}}',
    marks: {
      obi: '極から赤道まで{{obiMm, tape}}',
      middle: '中心から中点まで{{markMm, tape}}、赤道まで{{obiMm, tape}}',
      center: '極から中心まで{{markMm, tape}}、赤道まで{{obiMm, tape}}',
    },
    mark: { pole: '極', middle: '中点', center: '中心', obi: '赤道' },
  },
  ball: '{{code}} · {{circumferenceMm, fine}}',
  join: 'J{{number, plain}}',
  glue: 'のり',
  flags: { heading: '待ち針の旗', note: '切り離して点線で折り、待ち針をはさんでのりで貼ります。' },
  lengths: {
    heading: '寸法',
    positions: 'E1から赤道の各待ち針まで（{{unit}}）：{{positions}}',
    position: '{{label}}\u00A0=\u00A0{{atMm, tapeFigure}}',
  },
  drawing: {
    base: '基本の地割り',
    final: '完成図',
    above: '北極から見た図',
    temporary: '点線の赤道はあとで外します。',
    added: '太線はかけ足す糸です。',
  },
  legend: {
    target: '待ち針の位置',
    setup: '目印：C/4は赤道、C/2は南極',
    cut: '切り取り線',
    landing: '貼り合わせ線',
    registration: '合わせ印',
    caveat: '寸法は目安です。実物を測ってください。',
  },
  step: {
    number: '{{number, plain}}.',
    cut: '目盛りを測ってから、外の線に沿って切り取ります。',
    cutJoins: '目盛りを測ってから切り取ります。太い切り取り線は、線の真ん中を切ります。',
    glue: '切り口を同じJ番号ののりしろに貼ります。端を点線に合わせ、黒い菱形を2つとも合わせます。',
    poles: '最初のE1の印を北極に合わせ、C/2の位置に南極の待ち針を打ちます。',
    obi: '極ゲージを両極から回して、赤道の位置を決めます。',
    obiPins: 'テープを赤道に巻き、印ごとに待ち針を打ちます。',
    middle: '4等分の糸をかけます。極ゲージを各中心から当て、辺の中点に待ち針を打ちます。',
    center:
      '両極を通る糸をかけます。赤道の待ち針を、奇数番は北極から、偶数番は南極から測って、極ゲージの「中心」の位置に移します。',
  },
};
