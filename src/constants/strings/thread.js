export default {
  en: {
    name: 'Thread',
    hint: 'M, UN and NPT sizes, G76',
    keywords: 'screw pitch tpi unc unf metric pipe threading minor',
    labels: {
      side: 'Side',
      major: 'Major diameter',
      pitch: 'Pitch',
      tpi: 'Threads per inch',
      length: 'Thread length',
      pitchDiameter: 'Pitch diameter',
      minor: 'Minor diameter',
      depth: 'Thread depth, per side',
      lead: 'Lead',
      pipeDiameter: 'Pipe outside Ø',
      faceMajor: 'Major Ø at the face',
      facePitchDiameter: 'Pitch Ø at the face',
      faceMinor: 'Minor Ø at the face',
    },
    options: {
      size: { custom: 'Custom size' },
      side: { external: 'External', internal: 'Internal' },
    },
    programs: { g76: 'G76 thread cycle' },
    programConventions:
      'Z0 is the face. The thread is right-hand, with no pull-out, so it needs a relief groove or room to run out.',
    notices: {
      basicSizes: 'These are basic sizes, with no class allowance. Gauge the first part.',
    },
    errors: {
      tooCoarse: 'Too coarse for this diameter: the pitch may be at most {{max}}.',
      boreCloses: 'The tapered bore closes before this length.',
    },
    how: `M and UN, external: depth = 0.61343 × P, and the root is D − 2 × depth. Internal: depth = 0.54127 × P, the bore is D − 2 × depth, and the root is D. Pitch diameter = D − 0.64952 × P.
NPT: depth = 0.8 × P, on a taper of 1 : 16 on the diameter. The pitch diameter at the face is E0 outside and E1 inside. G76’s R is (length + start Z) ÷ 32, negative for an external thread.
In G76, P020060 means two finishing passes, no pull-out and a 60° tool. The other P and Q words count 0.001 mm or 0.0001 in. To change them, use Templates.`,
  },
  zh: {
    name: '螺纹',
    hint: 'M、UN、NPT 尺寸与 G76',
    keywords: '公制 美制 英制 管螺纹 螺距 牙深 中径 小径 车牙 挑丝',
    labels: {
      side: '类型',
      major: '大径',
      pitch: '螺距',
      tpi: '每英寸牙数',
      length: '螺纹长度',
      pitchDiameter: '中径',
      minor: '小径',
      depth: '牙深（单边）',
      lead: '导程',
      pipeDiameter: '管子外径',
      faceMajor: '端面处大径',
      facePitchDiameter: '端面处中径',
      faceMinor: '端面处小径',
    },
    options: { size: { custom: '自定义规格' }, side: { external: '外螺纹', internal: '内螺纹' } },
    programs: { g76: 'G76 螺纹循环' },
    programConventions: '端面为 Z0。右旋，不带斜退尾，需有退刀槽或足够的收尾空间。',
    notices: { basicSizes: '以上为基本尺寸，未计公差带偏差。首件请用量规检验。' },
    errors: {
      tooCoarse: '螺距相对直径过大，最大为 {{max}}。',
      boreCloses: '锥孔不到这个长度就已收尽。',
    },
    how: `M、UN 外螺纹：牙深 = 0.61343 × P，牙底直径 = D − 2 × 牙深。内螺纹：牙深 = 0.54127 × P，底孔 = D − 2 × 牙深，牙底直径为 D。中径 = D − 0.64952 × P。
NPT：牙深 = 0.8 × P，锥度 1 : 16。端面处中径，外螺纹为 E0，内螺纹为 E1。G76 的 R =（长度 + 起点 Z）÷ 32，外螺纹取负值。
G76 中 P020060 表示精车两次、无退尾、刀尖角 60°。其余 P、Q 以 0.001 mm 或 0.0001 in 为单位。如需修改，请用“程序模板”。`,
  },
};
