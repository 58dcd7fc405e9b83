export default {
  en: {
    name: 'Thread',
    hint: 'Limits, wires and G76',
    keywords: 'screw unc unf metric pipe bsp trapezoidal threading g92 g32 g78 gauge',
    labels: {
      side: 'Side',
      class: 'Class',
      hand: 'Hand',
      starts: 'Starts',
      length: 'Thread length',
      wire: 'Wire size',
      cycle: 'Program',
      turn: {
        max: 'Turn to, max',
        min: 'Turn to, min',
        size: 'Turn to',
        face: 'Turn to, at the face',
        end: 'Turn to, at the end',
      },
      bore: {
        max: 'Bore to, max',
        min: 'Bore to, min',
        size: 'Bore to',
        face: 'Bore to, at the face',
        end: 'Bore to, at the end',
      },
      depth: 'Depth per side',
      rootX: 'Root X',
      rootAtEnd: 'Root X at end',
      pitchMax: 'Pitch diameter, max',
      pitchMin: 'Pitch diameter, min',
      wiresMax: 'Over three wires, max',
      wiresMin: 'Over three wires, min',
      overWires: 'Over three wires',
      pitchDiameter: 'Pitch diameter',
      minor: 'Minor diameter',
      pipeDiameter: 'Pipe outside Ø',
      gaugeMajor: 'Major Ø at the gauge plane',
      faceMajor: 'Major Ø at the face',
      facePitchDiameter: 'Pitch Ø at the face',
      faceMinor: 'Minor Ø at the face',
    },
    groups: {
      blank: '1. Make the blank',
      cut: '2. Cut the thread',
      measure: '3. Measure',
      basic: 'Basic sizes',
    },
    options: {
      side: {
        external: 'External',
        internal: 'Internal',
      },
      class: {
        basic: 'Basic',
      },
      hand: {
        right: 'Right',
        left: 'Left',
      },
      cycle: {
        g76: 'G76 cycle',
        passes: 'Pass by pass',
      },
    },
    chart: {
      title: 'The basic form',
    },
    programConventions:
      'Z0 is the face. With no pull-out, the thread needs a relief groove or room to run out.',
    notices: {
      classShift:
        'Root X is the basic root {{shift}}, which puts the pitch diameter in the middle of class {{name}}. It assumes a full-form tip: gauge the first part.',
      basicSizes: 'This is cut to the basic size, with no class allowance. Gauge the first part.',
      cutToBasic:
        'The standard’s tables have no class for this size, so it is cut to basic. Gauge the first part.',
      taperedBlank:
        'Cut the blank to its taper first, or the first passes will be too heavy. Outside, the taper may run out on the pipe before the end.',
      leftHand:
        'A left-hand thread is cut under M04, toward the chuck. Use a tool of the other hand than for M03, with its insert facing the other way, and a shim for a left-hand helix.',
      noWires: 'The lead angle is over 5°, too steep for the plain three-wire formula.',
    },
    errors: {
      boreCloses: 'The tapered bore closes before this length. The most is {{max}}.',
      leavesPipe: 'The root would leave the pipe before this length. The most is {{max}}.',
      startPastEnd: 'The start is past the thread’s end.',
      boreTooSmall: 'The bore is too small for this start. It may be at most {{below}}.',
      wireCannotSeat: 'This wire cannot seat on the flanks. Use one from {{min}} to {{max}}.',
    },
    how: `Depth, as a share of the pitch P: M and UN 0.61343 outside and 0.54127 inside; G and R 0.64033; NPT 0.8; Tr and Acme 0.5, and the root’s clearance.
A class sets limits for the blank and the pitch diameter. A drawing with no class means the medium one. Root X is the basic root, moved by the middle of those limits less the basic pitch diameter.
Over three wires W, with half angle a: M = E + W × (1 + 1 ÷ sin a) − P ÷ (2 × tan a). The best wire is P ÷ (2 × cos a). The lead angle is left out.
NPT and R taper 1 : 16 on the diameter. Each further start begins one pitch further from the face, and F is the lead.
Pass n is the first cut × √n deep, and at least the smallest cut deeper than the last.`,
  },
  zh: {
    name: '螺纹',
    hint: '极限尺寸、三针、G76',
    keywords: '公制 美制 英制 管螺纹 梯形螺纹 车牙 挑丝 挑扣 通止规',
    labels: {
      side: '类型',
      class: '公差带',
      hand: '旋向',
      starts: '头数',
      length: '螺纹长度',
      wire: '量针直径',
      cycle: '程序',
      turn: {
        max: '外圆最大',
        min: '外圆最小',
        size: '外圆直径',
        face: '端面处外圆',
        end: '终点处外圆',
      },
      bore: {
        max: '底孔最大',
        min: '底孔最小',
        size: '底孔直径',
        face: '端面处底孔',
        end: '终点处底孔',
      },
      depth: '牙深（单边）',
      rootX: '牙底 X',
      rootAtEnd: '终点牙底 X',
      pitchMax: '中径最大',
      pitchMin: '中径最小',
      wiresMax: '三针测量值最大',
      wiresMin: '三针测量值最小',
      overWires: '三针测量值',
      pitchDiameter: '中径',
      minor: '小径',
      pipeDiameter: '管子外径',
      gaugeMajor: '基准平面处大径',
      faceMajor: '端面处大径',
      facePitchDiameter: '端面处中径',
      faceMinor: '端面处小径',
    },
    groups: {
      blank: '1. 车坯',
      cut: '2. 车螺纹',
      measure: '3. 测量',
      basic: '基本尺寸',
    },
    options: {
      side: {
        external: '外螺纹',
        internal: '内螺纹',
      },
      class: {
        basic: '基本尺寸',
      },
      hand: {
        right: '右旋',
        left: '左旋',
      },
      cycle: {
        g76: 'G76 循环',
        passes: '逐刀写出',
      },
    },
    chart: {
      title: '基本牙型',
    },
    programConventions: '端面为 Z0。不带退尾时，需有退刀槽或足够的收尾空间。',
    notices: {
      classShift:
        '牙底 X 为基本牙底 {{shift}}，使中径落在 {{name}} 公差带的中间。此值按标准牙型刀尖计算，首件请用量规检验。',
      basicSizes: '按基本尺寸加工，未计公差带偏差。首件请用量规检验。',
      cutToBasic: '标准的公差表中没有这一规格，因此按基本尺寸加工。首件请用量规检验。',
      taperedBlank:
        '请先把坯料车成锥形，否则前几刀切深过大。外螺纹的锥面可能在终点之前就与管子外圆相交。',
      leftHand:
        '左旋螺纹以 M04 朝卡盘方向车削。须换用与 M03 时反向的刀具，刀片朝向相反，并配左旋刀垫。',
      noWires: '螺纹升角超过 5°，不适用简化的三针公式。',
    },
    errors: {
      boreCloses: '锥孔不到这个长度就已收尽，最大为 {{max}}。',
      leavesPipe: '不到这个长度牙底就已离开管子，最大为 {{max}}。',
      startPastEnd: '起点已越过螺纹终点。',
      boreTooSmall: '底孔容不下此起点，最大为 {{below}}。',
      wireCannotSeat: '此量针无法贴合牙侧，请选用 {{min}} 至 {{max}}。',
    },
    how: `牙深与螺距 P 之比：M、UN 外螺纹 0.61343，内螺纹 0.54127；G、R 为 0.64033；NPT 为 0.8；Tr、Acme 为 0.5，另加牙顶间隙。
公差带规定坯料和中径的极限。图纸未注时按中等精度。牙底 X = 基本牙底 +（中径极限的中间值 − 基本中径）。
三针直径为 W、牙型半角为 a 时：M = E + W × (1 + 1 ÷ sin a) − P ÷ (2 × tan a)。最佳量针为 P ÷ (2 × cos a)。未计螺纹升角。
NPT 和 R 的锥度为 1 : 16。多头螺纹每一头的起点后移一个螺距，F 为导程。
第 n 刀的深度为第一刀 × √n，且至少比上一刀深一个最小切深。`,
  },
};
