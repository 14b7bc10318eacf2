import type { Translated } from '../language';

export const advice: Translated<'advice'> = {
  heading: {
    toward: '{{near}}へ向けて',
    gap: '{{first}}と{{second}}の間へ向けて',
    gapNearer: '{{first}}と{{second}}の間（{{near}}寄り）へ向けて',
  },
  step: {
    equal: '{{pin}}を、{{from}}と{{other}}のどちらからも{{length, tape}}の位置に打ち直します。',
    unequal:
      '{{pin}}を、{{from}}から{{length, tape}}、{{other}}から{{otherLength, tape}}の位置に打ち直します。',
    line: '{{pin}}を等分線に沿ってずらし、{{from}}から{{length, tape}}の位置に打ち直します。',
    lines: '{{pins}}を、それぞれ等分線に沿ってずらし、{{from}}から{{length, tape}}の位置に打ち直します。',
    obi: '{{pin}}を赤道に沿ってずらし、{{from}}から{{length, tape}}の位置に打ち直します。',
    routes: '{{pin}}を、4方向どこから測っても{{from}}から{{length, tape}}になる位置に打ち直します。',
    amount: '目安は、{{heading}}約{{length, tape}}です。',
  },
  pin: {
    headline: '{{pin}}を、{{heading}}約{{length, tape}}動かします。',
    detail: '{{pins}}がずれています。打ち直したら、この待ち針にかかわる項目を測り直します。',
  },
  south: {
    headline: '南極が北極の真裏にありません。Sを、{{heading}}約{{length, tape}}動かします。',
    stayed:
      '北極が基準なので、動かすのは{{pins}}です。打ち直したら、この待ち針にかかわる項目を測り直します。',
    unchecked:
      '北極が基準なので、動かすのは{{pins}}です。南極から測って打った待ち針も一緒にずれているので、あとで赤道を両極から確かめます。',
    followed:
      '北極が基準なので、動かすのは{{pins}}です。南極から測って打った待ち針も少しずれていますが、打ち直すほどではありません。',
    followedFar:
      '北極が基準です。南極から測って打った待ち針も一緒にずれているので、{{pins}}の順に打ち直し、かかわる項目を測り直します。',
  },
  ring: {
    obiHigh: '赤道が約{{length, tape}}、北極に寄っています。',
    obiLow: '赤道が約{{length, tape}}、南極に寄っています。',
    near: '{{count, plain}}か所の中心が約{{length, tape}}、極に寄りすぎています。',
    far: '{{count, plain}}か所の中心が約{{length, tape}}、極から離れすぎています。',
    detail: '{{pins}}の順に打ち直し、かかわる項目を測り直します。',
    traditional: '円周の1/6で待ち針を打つと、このようにずれます。',
  },
  drift: {
    headline: '赤道に沿って誤差が積み重なり、{{pin}}で約{{length, tape}}のズレになっています。',
    detail: '{{pins}}の順に打ち直し、かかわる項目を測り直します。',
  },
  optional: {
    pin: '気になる場合は、{{pin}}を{{heading}}約{{length, tape}}動かします。',
    several: '気になる場合は、待ち針{{count, plain}}本を手直しします（最大{{length, tape}}）。',
    detail: '{{pins}}は、このままでも許容誤差に収まっています。',
  },
  reading: {
    headline: {
      girth: '円周「{{row}}」を測り直します。',
      pole: '両極間「{{row}}」を測り直します。',
      height: '赤道の高さ「{{row}}」を測り直します。',
      segment: '赤道の間隔「{{row}}」を測り直します。',
      edge: '辺「{{row}}」を測り直します。',
    },
    scale: '測定値は{{value, fine}}で、基準の{{expected, fine}}とかけ離れています。',
    stray:
      '{{expected, fine}}のはずが{{value, fine}}になっています。ほかの測定値には、これに見合うズレがありません。',
    borderline:
      '{{expected, fine}}のはずが{{value, fine}}になっています。ただ、ほかの測定値を見る限り、直すほどのズレはありません。',
    earlier: '{{expected, fine}}のはずが{{value, fine}}になっています。',
    ifSame: {
      girth: '同じ値なら、まりが丸くありません。形を整えます。',
      shape: '同じ値なら、途中にこぶや平らなところがないか調べます。',
      height: '同じ値なら、{{pin}}を等分線に沿ってずらし、北極から{{expected, tape}}の位置に打ち直します。',
      heights: '同じ値なら、赤道の高さを測ります。待ち針が赤道から外れていると、両隣との間隔が長くなります。',
      around: '同じ値なら、両端の待ち針にかかわるほかの項目も測り直します。',
      ease: '同じ値なら、許容誤差に収まるまで両端の待ち針を少しだけずらします。',
      betweenLines:
        '待ち針はもう赤道にないので、両極のちょうど中間で、等分線どうしの間隔を測ります。同じ値なら、その2本の糸を少しずつ寄せて直します。',
      typing: '単位と小数点の位置を確かめながら入力してください。',
    },
  },
  circumference: {
    headline: '測定値は、円周{{implied, tape}}のまりに合っています。',
    detail: 'この作品の円周は{{entered, fine}}です。変更する前に、まりの円周をもう一度測ってください。',
  },
  roundness: {
    headline: 'まりがゆがんでいます。円周が方向によって約{{spread, tape}}違います。',
    slantedHeadline:
      'まりがゆがんでいます。円周のいちばん長いところと短いところで、約{{spread, tape}}違います。',
    which: 'いちばん長いのは「{{longest}}」、短いのは「{{shortest}}」です。',
    slanted: '円周を測った3方向の間で、斜めにふくらんでいます。',
    reshape: '形を整えてから測り直します。待ち針を動かしても直りません。',
    confirm: '円周を3方向で測って確かめてから、形を整えます。待ち針を動かしても直りません。',
  },
  chords: {
    headline: 'まりの丸みに沿わず、直線で測った値があるようです。',
    detail: 'ノギスで測ると、このように短く出ます。メジャーをまりに沿わせて、{{sections}}を測り直します。',
  },
  tapeZero: {
    headline: 'メジャーの0の位置を確かめてください。',
    over: '長いところも短いところも、平均で約{{length, tape}}長く出ています。正しい0の位置から測り直します。',
    under:
      '長いところも短いところも、平均で約{{length, tape}}短く出ています。正しい0の位置から測り直します。',
  },
  section: { girth: '円周', pole: '両極間', height: '赤道の高さ', segment: '赤道の間隔', edge: '中心間の辺' },
  ambiguous: {
    headline: 'まだ原因を絞れません。直す前に、{{rows}}を測ります。',
    detail: '考えられる原因は、{{suspects}}です。',
    or: '、または',
    and: '{{others}}と{{last}}',
    suspect: {
      pin: '{{pins}}のズレ',
      reading: '測り間違い',
      circumference: 'まりの大きさの違い',
      roundness: 'まりのゆがみ',
      'tape-zero': 'メジャーの0の位置のズレ',
      chords: '丸みに沿わない直線での測定',
      ring: '極を囲む待ち針全体の高さのズレ',
      'obi-height': '赤道の高さのズレ',
      drift: '赤道に沿った誤差の積み重なり',
    },
  },
  unexplained: {
    headline: '測定値どうしが食い違っています。まず、範囲外の項目を測り直します。',
    detail:
      '待ち針がどこにあっても、この値の組み合わせにはなりません。メジャーをまりにぴったり沿わせ、待ち針の真ん中から測ります。同じ値なら、まりにこぶがないか調べます。',
  },
  conclusion: {
    beyondThoughPassing: '測った項目はすべて範囲内ですが、{{pin}}が約{{length, tape}}ずれています。',
    beyond: '最大のズレは、{{pin}}の約{{length, tape}}です。',
    flagged: 'まだ範囲外の項目があります。',
    faultThoughPassing: '測った項目はすべて範囲内ですが、全体を見ると直したいところがあります。',
    within: 'どの待ち針も、ズレは約{{length, tape}}以内です。',
    passing: '測った項目はすべて範囲内です。',
    nothing: '直すところはありません。',
    touchUp: '手直しはお好みでどうぞ。',
    nothingSoFar: '今のところ、直すところはありません。',
    waiting: '測定値から原因がわかると、ここに直し方が出ます。',
    obiUnchecked: '赤道の高さは、まだ測っていないので確かめられていません。',
  },
};
