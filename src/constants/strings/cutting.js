// Formulas read the same in both languages. Their constants depend on the unit.
const formulas = ({ speed, volume, power, torque }) => ({
  askedRpm: `n = ${speed} × Vc ÷ (π × D)\n= ${speed} × {{askedVc}} ÷ (π × {{diameter}}) = {{askedRpm}}`,
  rpm: 'n = min({{askedRpm}}, {{maxRpm}}) = {{rpm}}',
  askedVc: `G96 S = π × {{diameter}} × {{askedRpm}} ÷ ${speed} = {{askedVc}}`,
  vc: `Vc = π × D × n ÷ ${speed}\n= π × {{diameter}} × {{rpm}} ÷ ${speed} = {{vc}}`,
  vf: 'Vf = fr × n\n= {{fr}} × {{rpm}} = {{vf}}',
  fr: 'fr = Vf ÷ n\n= {{vf}} ÷ {{rpm}} = {{fr}}',
  mrr: `Q = ${volume}Vc × ap × fr\n= ${volume}{{vc}} × {{ap}} × {{fr}} = {{mrr}}`,
  clampDiameter: `Ø = ${speed} × Vc ÷ (π × max n)\n= ${speed} × {{askedVc}} ÷ (π × {{maxRpm}}) = {{clampDiameter}}`,
  turningTime: 't = 60 × L ÷ Vf\n= 60 × {{length}} ÷ {{vf}} = {{time}}',
  steadyFacingTime:
    't = 30 × (D − d) ÷ Vf\n= 30 × ({{diameter}} − {{toDiameter}}) ÷ {{vf}} = {{time}}',
  facingTime: `t = 15π × (D² − d²) ÷ (${speed} × Vc × fr)\n= 15π × ({{diameter}}² − {{toDiameter}}²) ÷ (${speed} × {{askedVc}} × {{fr}}) = {{time}}`,
  clampedFacingTime: `t = 15π × (D² − Ø²) ÷ (${speed} × Vc × fr) + 30 × (Ø − d) ÷ (max n × fr)\n= 15π × ({{diameter}}² − {{knee}}²) ÷ (${speed} × {{askedVc}} × {{fr}}) + 30 × ({{knee}} − {{toDiameter}}) ÷ ({{maxRpm}} × {{fr}}) = {{time}}`,
  kc: `kc = kc1 × (${power.inMm}fr)^−mc\n= {{kc1}} × (${power.inMm}{{fr}})^−{{mc}} = {{kc}}`,
  power: `Pc = kc × ap × fr × Vc ÷ ${power.divisor}\n= {{kc}} × {{ap}} × {{fr}} × {{vc}} ÷ ${power.divisor} = {{power}}\nPc ÷ 80% = {{motorPower}}`,
  torque: `M = ${torque} × Pc ÷ n\n= ${torque} × {{power}} ÷ {{rpm}} = {{torque}}`,
  maxAp: `ap ≤ ${power.divisor} × 80% × P ÷ (kc × fr × Vc)\n${power.divisor} × 80% × {{machinePower}} ÷ ({{kc}} × {{fr}} × {{vc}}) ≥ {{maxAp}}`,
});

const working = {
  mm: formulas({ speed: 1000, volume: '', power: { inMm: '', divisor: 60000 }, torque: 9549 }),
  inch: formulas({
    speed: 12,
    volume: '12 × ',
    power: { inMm: '25.4 × ', divisor: 33 },
    torque: 5252,
  }),
};

export default {
  en: {
    name: 'Cutting parameters',
    hint: 'Speed, feed, time, power, G96/G97',
    keywords:
      'rpm spindle surface sfm css mrr g50 g92 g94 g95 g98 g99 clamp speeds feeds ipr doc parting horsepower',
    labels: {
      feedBy: 'Feed given as',
      fr: 'Feed per rev',
      vf: 'Feed per min',
      ap: 'Depth of cut',
      operation: 'Time for',
      length: 'Length of cut',
      toDiameter: 'Face down to',
      kc: 'Cutting force',
      clampedRpm: 'Clamped speed',
      realVc: 'Real surface speed',
      askedRpm: 'Speed asked for',
      mrr: 'Removal rate',
      clampDiameter: 'Clamp starts at Ø',
      time: 'Time in cut',
      power: 'Power at the tool',
      motorPower: 'Motor power needed',
      torque: 'Torque',
      maxAp: 'Deepest cut for your motor',
    },
    groups: {
      estimates: 'Estimates',
    },
    hints: {
      maxRpm: 'Your machine’s or chuck’s limit, as in Settings. G96 needs it.',
    },
    options: {
      feedBy: {
        fr: 'Feed per rev',
        vf: 'Feed per min',
      },
      operation: {
        turn: 'Turning',
        face: 'Facing, parting',
      },
    },
    programs: {
      g96: 'G96 constant surface speed',
      g97: 'G97 constant rpm',
    },
    programConventions: 'The feed is written as you typed it.',
    chart: {
      title: 'Spindle speed under G96',
      clamp: 'Clamp at Ø{{diameter}}',
    },
    notices: {
      clamped:
        'Clamped to {{max}}, from the {{asked}} asked for. Surface speed, feed per minute and removal rate follow the clamped speed.',
      clampedPerMinute:
        'Clamped to {{max}}, from the {{asked}} asked for. The feed per minute stays, so the feed per rev rises from {{unclamped}} to {{feed}}.',
      needsMaxRpm: 'Enter a max rpm to get a G96 block. It is never written without its clamp.',
      facingNeedsMaxRpm:
        'Enter a max rpm to get a G96 block. Without one, a facing time under G96 assumes a spindle with no limit, and is too short.',
      overPower:
        'This cut needs about {{needed}}, and your spindle has {{power}}. It can take a depth of about {{max}}.',
    },
    errors: {
      deeperThanRadius: 'Depth of cut is per side: at most half the diameter, {{max}}.',
      facingOutward:
        'Facing runs inward, so this must be smaller than the diameter: at most {{max}}.',
    },
    working,
    how: `In mm, n = 1000 × Vc ÷ (π × D), Vf = fr × n and Q = Vc × ap × fr. In inch, 12 replaces 1000 and Q is multiplied by 12. Depth of cut ap is per side.
If n passes the max rpm, the spindle holds the max. The other results are then worked out from the speed that it really turns.
Pick G96 for facing, profiling and parting, where the diameter changes. The spindle speeds up as the tool nears the centre, so the clamp comes first.
Pick G97 for threading, tapping and drilling on centre, and for slender or unbalanced work.
Facing follows G96 down to the clamp diameter, and the max rpm from there. Times leave out rapids and the spindle’s run-up.
Power uses Kienzle’s force, kc = kc1 × fr^−mc, and a motor that is 80% efficient. Makers’ kc values differ by 9 to 59%, and a motor gives less than its rating at low rpm.
A material’s range is a starting point. Your tool maker’s data comes first.`,
  },
  zh: {
    name: '切削参数',
    hint: '转速、进给、工时、功率、G96/G97',
    keywords: '切削速度 走刀 切深 切削深度 吃刀量 限速 切断 扭矩',
    labels: {
      feedBy: '已知进给',
      fr: '每转进给',
      vf: '每分钟进给',
      ap: '背吃刀量',
      operation: '计算工时',
      length: '切削长度',
      toDiameter: '车至直径',
      kc: '单位切削力',
      clampedRpm: '转速（已限速）',
      realVc: '实际线速度',
      askedRpm: '所需转速',
      mrr: '材料切除率',
      clampDiameter: '达到限速时的直径',
      time: '切削时间',
      power: '切削功率',
      motorPower: '所需电机功率',
      torque: '扭矩',
      maxAp: '电机允许的最大切深',
    },
    groups: {
      estimates: '估算值',
    },
    hints: {
      maxRpm: '机床或卡盘的上限，与设置中的相同。G96 必须填写。',
    },
    options: {
      feedBy: {
        fr: '每转进给',
        vf: '每分钟进给',
      },
      operation: {
        turn: '车外圆、内孔',
        face: '车端面、切断',
      },
    },
    programs: {
      g96: 'G96 恒线速',
      g97: 'G97 恒转速',
    },
    programConventions: '进给按输入的方式写出。',
    chart: {
      title: 'G96 下转速随直径的变化',
      clamp: 'Ø{{diameter}} 起限速',
    },
    notices: {
      clamped:
        '所需转速为 {{asked}}，已限制在 {{max}}。线速度、每分钟进给和切除率均按限速后的转速计算。',
      clampedPerMinute:
        '所需转速为 {{asked}}，已限制在 {{max}}。每分钟进给不变，所以每转进给由 {{unclamped}} 升至 {{feed}}。',
      needsMaxRpm: '填写最高转速后才会生成 G96 程序段，不限速的 G96 不予生成。',
      facingNeedsMaxRpm:
        '填写最高转速后才会生成 G96 程序段。不填时，恒线速车端面的时间按转速无上限计算，会偏短。',
      overPower: '此切削约需 {{needed}}，而主轴功率为 {{power}}。允许的切深约为 {{max}}。',
    },
    errors: {
      deeperThanRadius: '背吃刀量为单边值，不能超过直径的一半（{{max}}）。',
      facingOutward: '车端面由外向内，终点必须小于直径，最大为 {{max}}。',
    },
    working,
    how: `公制：n = 1000 × Vc ÷ (π × D)，Vf = fr × n，Q = Vc × ap × fr。英制把 1000 换成 12，Q 再乘以 12。背吃刀量 ap 为单边值。
n 超过最高转速时，主轴保持最高转速，其余结果都按实际转速计算。
车端面、车轮廓、切断等直径变化的加工用 G96 恒线速。刀具越靠近中心转速越高，所以必须先限速。
车螺纹、攻丝、钻中心孔，以及细长或不平衡的工件用 G97 恒转速。
车端面时先按恒线速车到限速直径，再以最高转速车完。时间不含快移和主轴加速。
功率按 Kienzle 公式 kc = kc1 × fr^−mc、电机效率 80% 估算。各厂商的 kc 相差 9% 至 59%，电机在低转速下也达不到额定功率。
材料的线速度范围只是起始值，请以刀具厂商的数据为准。`,
  },
};
