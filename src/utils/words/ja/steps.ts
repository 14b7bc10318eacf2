import type { Translated } from '../language';

export const steps: Translated<'steps'> = {
  count: '完了した手順 {{done, plain}}／{{total, plain}}',
  numbered: '{{number, plain}}. {{title}}',
  show: '手順{{number, plain}}をまりで見る',
  showWrap: '{{route}}をまりで見る',
  globe: '手順{{number, plain}}「{{title}}」のまり',
  finished: '地割りができました。かがり始められます',
  open: { strip: '紙テープを開く', audit: '点検を開く' },
  pin: {
    tally: '{{color}}{{pins, plain}}本',
    colors: '{{label}} {{color}}',
    positions: '{{label}}まで{{length, tape}}',
    slides: '{{from}} → {{label}}（{{color}}）',
  },
  oldSize: {
    title: '前の寸法で済ませた手順が{{count}}件あります',
    message: '今の円周は{{circumference, fine}}です。済ませたところを、新しい寸法で確かめてください。',
    tickedAt: '円周{{circumference, fine}}のときにチェック',
    keep: 'チェックを残す',
    untick: 'チェックを外す',
    unticked: '{{count}}件のチェックを外しました。',
  },
  step: {
    supplies: {
      title: '用意するもの',
      text: '土台まり、メジャー、はさみ、長めの針、地割りの糸{{thread, thread}}以上、頭に色のついた待ち針{{pins, plain}}本。',
    },
    round: {
      title: 'まりの丸さを確かめる',
      text: '円周を3方向で測ります。どこも{{length, tape}}になるまで、転がしたり押したりして形を整えます。',
    },
    printStrip: {
      title: '地割りテープと極ゲージを印刷する',
      text: '100%で印刷して、両方とも切り取ります。地割りテープはまりに巻いて待ち針の間隔を、極ゲージは極からの距離を決めるのに使います。',
    },
    north: {
      title: '北極（N）に待ち針を打つ',
      text: '好きなところに{{color}}の待ち針を打ちます。すべての基準になるので、この待ち針は動かしません。',
    },
    south: {
      title: '南極（S）に待ち針を打つ',
      text: '北極から{{length, tape}}（テープのC/2の印）の位置に、{{color}}の待ち針を打ちます。4方向から測って確かめます。',
    },
    obi: {
      title: '赤道に待ち針を打つ',
      text: '極ゲージの「赤道」の印を使い、北極から{{length, tape}}の位置に待ち針を{{pins, plain}}本打って、南極からも確かめます。{{color}}の{{first}}から始め、北極を上にして右へ（北極から見て反時計回りに）進みます。',
    },
    obiSpacing: {
      title: '赤道の待ち針を等間隔にする',
      text: '地割りテープの{{first}}の印を{{color}}の待ち針に合わせて、赤道に巻きます。真裏の{{opposite}}から先に、待ち針を同じ番号の印に打ち直します。間隔は{{length, tape}}で、{{first}}からの距離は次のとおりです。',
    },
    auditBase: {
      title: '待ち針の位置を点検する',
      text: '円周、両極間{{routes, plain}}方向、赤道の間隔{{segments, plain}}か所を測ります。ズレが見つかったら、糸をかける前に直します。',
    },
    anchor: {
      title: '北極から糸を出す',
      text: '地巻きの下に針をくぐらせ、{{color}}の待ち針のきわに出します。糸端がちょうど隠れるまで引きます。糸の始めと終わりは、いつもこのようにします。',
    },
    wrapLines: {
      title: '両極を通る糸を{{count}}周かける',
      text: '1周ごとに北極へ戻ります。糸はいつも待ち針の同じ側に通します。',
    },
    tackPoles: {
      title: '両極をとめる',
      text: '糸が交わるところを小さな返し針でとめ、ずれないようにします。',
    },
    wrapObi: {
      title: '赤道に糸をかける',
      text: '{{color}}の{{first}}のきわから糸を出し、赤道の待ち針の同じ側を通して1周します。',
    },
    measureAgain: {
      title: '赤道の間隔をもう一度測る',
      text: '糸に引かれて、待ち針がずれることがあります。どの間隔も{{length, tape}}のままか確かめます。',
    },
    tackCrossings: {
      title: '赤道の交点{{pins, plain}}か所をとめる',
      text: '待ち針のきわで、1針ずつとめます。',
    },
    moveUpper: {
      title: '奇数番の待ち針を北極側へ移す',
      text: '赤道は待ち針だけか、ゆるい仮糸にしておきます。奇数番の待ち針を等分線に沿って、北極から{{length, tape}}（極ゲージの「中心」の印）の位置に移します。番号はそのままで、ここが中心になります。',
    },
    moveLower: {
      title: '偶数番の待ち針を南極側へ移す',
      text: '極ゲージを南極に当てます。偶数番の待ち針を等分線に沿って、南極から{{length, tape}}（同じ「中心」の印）の位置に移します。',
    },
    removeObi: { title: '赤道の仮糸があれば外す', text: 'この地割りでは、赤道の糸は残しません。' },
    auditCenters: {
      title: '中心の位置を点検する',
      text: '隣り合う中心を結ぶ辺{{edges, plain}}本（各{{length, tape}}）を測り、向かい合う中心{{pairs, plain}}組を確かめます。',
    },
    pinMiddles: {
      title: '辺の中点に待ち針を打つ',
      text: '各辺の両端から{{length, tape}}の位置に、{{color}}の待ち針{{pins, plain}}本（{{first}}〜{{last}}）を打ちます。極ゲージを中心に当て、「中点」の印を使います。',
    },
    wrapPoles: {
      title: '両極を通る糸を{{count}}周かけ足す',
      text: '北極から糸を出します。これで、本の手順の出発点になる単純8等分ができます。',
    },
    wrapDiagonals: {
      title: '斜めの糸を{{count}}周かけ足す',
      text: 'それぞれ最初の待ち針のきわから糸を出し、1周して同じ待ち針に戻ります。',
    },
    wrapThrough: {
      title: '{{first}}と{{last}}を通る糸を{{count}}周かけ足す',
      text: '{{first}}（{{color}}）のきわから糸を出し、1周ごとに同じ待ち針に戻ります。',
    },
    countSpokes: {
      title: '中心から出る糸を数える',
      text: '{{pins, plain}}か所の中心から、糸が10本ずつ出ているか確かめます。少ないところがあれば、かけ忘れがあります。',
    },
    tackCenters: {
      title: '残りの中心{{pins, plain}}か所をとめる',
      text: '待ち針のところで糸を寄せ、まとめて1針でとめます。',
    },
    closeCrossings: {
      title: '6方向の交点{{crossings, plain}}か所を整える',
      text: '3本の糸を少しずつ寄せて、1点で交わるようにします。まわりの3つの中心から{{length, tape}}の位置でとめます。',
    },
    removePins: {
      title: '待ち針を抜く',
      text: 'とめてあるので、糸はもうずれません。極からかがり始める模様なら、北極の待ち針は残します。',
    },
  },
};
