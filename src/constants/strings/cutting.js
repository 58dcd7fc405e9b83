// Formulas read the same in both languages.
const working = {
  rpm: 'n = min({{askedRpm}}, {{maxRpm}}) = {{rpm}}',
  vf: 'Vf = fr × n\n= {{fr}} × {{rpm}} = {{vf}}',
  fr: 'fr = Vf ÷ n\n= {{vf}} ÷ {{rpm}} = {{fr}}',
  mm: speedSteps(1000, ''),
  inch: speedSteps(12, '12 × '),
};

function speedSteps(k, volumeFactor) {
  return {
    askedRpm: `n = ${k} × Vc ÷ (π × D)\n= ${k} × {{askedVc}} ÷ (π × {{diameter}}) = {{askedRpm}}`,
    askedVc: `G96 S = π × {{diameter}} × {{askedRpm}} ÷ ${k} = {{askedVc}}`,
    vc: `Vc = π × D × n ÷ ${k}\n= π × {{diameter}} × {{rpm}} ÷ ${k} = {{vc}}`,
    mrr: `Q = ${volumeFactor}Vc × ap × fr\n= ${volumeFactor}{{vc}} × {{ap}} × {{fr}} = {{mrr}}`,
    clampDiameter: `Ø = ${k} × Vc ÷ (π × max n)\n= ${k} × {{askedVc}} ÷ (π × {{maxRpm}}) = {{clampDiameter}}`,
  };
}

export default {
  en: {
    name: 'Cutting parameters',
    hint: 'Speed, feed, removal rate, G96/G97',
    keywords: 'rpm spindle surface sfm css vc mrr g50 g92 clamp speeds feeds ipr',
    labels: {
      speedBy: 'Speed given as',
      feedBy: 'Feed given as',
      vc: 'Surface speed',
      fr: 'Feed per rev',
      vf: 'Feed per min',
      ap: 'Depth of cut',
      maxRpm: 'Max rpm',
      clampedRpm: 'Clamped speed',
      realVc: 'Real surface speed',
      askedRpm: 'Speed asked for',
      mrr: 'Removal rate',
      clampDiameter: 'Clamp starts at Ø',
    },
    hints: { maxRpm: 'The limit of your chuck or machine. G96 needs it, and it is remembered.' },
    options: {
      material: { none: 'None (optional)' },
      speedBy: { vc: 'Surface speed', rpm: 'Spindle rpm' },
      feedBy: { fr: 'Feed per rev', vf: 'Feed per min' },
    },
    tools: { carbide: 'carbide', cbn: 'CBN' },
    rangeNow: 'Real Vc {{vc}}',
    programs: { g96: 'G96 constant surface speed', g97: 'G97 constant rpm' },
    programConventions: 'The feed is written as you typed it.',
    chart: { title: 'Spindle speed under G96', clamp: 'Clamp at Ø{{diameter}}' },
    notices: {
      clamped:
        'Clamped to {{max}}, from the {{asked}} asked for. Surface speed, feed and removal rate follow the clamped speed.',
      needsMaxRpm: 'Enter a max rpm to get a G96 block. It is never written without its clamp.',
      outsideRange: 'The real surface speed, {{vc}}, is outside this material’s range.',
    },
    errors: { deeperThanRadius: 'Depth of cut is per side: at most half the diameter, {{max}}.' },
    working,
    how: `In mm, n = 1000 × Vc ÷ (π × D), Vf = fr × n and Q = Vc × ap × fr. In inch, 12 replaces 1000 and Q is multiplied by 12. Depth of cut ap is per side.
If n passes the max rpm, the spindle holds the max. Surface speed, feed and removal rate are then worked out from the speed that it really turns.
Pick G96 for facing, profiling and parting, where the diameter changes. The spindle speeds up as the tool nears the centre, so the clamp comes first.
Pick G97 for threading, tapping and drilling on centre, and for slender or unbalanced work.
A material’s range is a starting point. Your tool maker’s data comes first.`,
  },
  zh: {
    name: '切削参数',
    hint: '转速、进给、切除率、G96/G97',
    keywords: '主轴转速 线速度 切削速度 恒线速 每转进给 走刀 背吃刀量 切深 限速',
    labels: {
      speedBy: '已知速度',
      feedBy: '已知进给',
      vc: '线速度',
      fr: '每转进给',
      vf: '每分钟进给',
      ap: '背吃刀量',
      maxRpm: '最高转速',
      clampedRpm: '主轴转速（已限速）',
      realVc: '实际线速度',
      askedRpm: '所需转速',
      mrr: '材料切除率',
      clampDiameter: '限速起始直径',
    },
    hints: { maxRpm: '卡盘或机床允许的上限。G96 必须填写，填过会记住。' },
    options: {
      material: { none: '不指定（选填）' },
      speedBy: { vc: '已知线速度', rpm: '已知转速' },
      feedBy: { fr: '每转进给', vf: '每分钟进给' },
    },
    tools: { carbide: '硬质合金', cbn: 'CBN' },
    rangeNow: '实际 {{vc}}',
    programs: { g96: 'G96 恒线速', g97: 'G97 恒转速' },
    programConventions: '进给按输入的方式写出。',
    chart: { title: 'G96 下转速随直径的变化', clamp: 'Ø{{diameter}} 起限速' },
    notices: {
      clamped: '所需转速为 {{asked}}，已限制在 {{max}}。线速度、进给和切除率均按限速后的转速计算。',
      needsMaxRpm: '填写最高转速后才会生成 G96 程序段，不限速的 G96 不予生成。',
      outsideRange: '实际线速度 {{vc}} 不在该材料的推荐范围内。',
    },
    errors: { deeperThanRadius: '背吃刀量为单边值，不能超过直径的一半（{{max}}）。' },
    working,
    how: `公制：n = 1000 × Vc ÷ (π × D)，Vf = fr × n，Q = Vc × ap × fr。英制把 1000 换成 12，Q 再乘以 12。背吃刀量 ap 为单边值。
n 超过最高转速时，主轴保持最高转速，线速度、进给和切除率都按实际转速计算。
车端面、车轮廓、切断等直径变化的加工用 G96 恒线速。刀具越靠近中心转速越高，所以必须先限速。
车螺纹、攻丝、钻中心孔，以及细长或不平衡的工件用 G97 恒转速。
材料的线速度范围只是起始值，请以刀具厂商的数据为准。`,
  },
};
