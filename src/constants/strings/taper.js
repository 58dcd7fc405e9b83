export default {
  en: {
    name: 'Taper',
    hint: 'Ratio, angles, Morse, tool path',
    keywords: 'cone conical morse jacobs 7:24 tpf',
    labels: {
      preset: 'Standard taper',
      largeDiameter: 'Large end',
      smallDiameter: 'Small end',
      ratioOneTo: 'Taper',
      angleIs: 'Angle given as',
      ratio: 'Ratio',
      perFoot: 'Taper per foot',
      halfAngle: 'Half angle',
      includedAngle: 'Included angle',
      startZ: 'Face position',
    },
    options: {
      preset: {
        none: 'None',
      },
      angleIs: {
        half: 'Half angle',
        included: 'Included angle',
      },
    },
    families: {
      Morse: 'Morse',
      Jacobs: 'Jacobs',
      724: 'Steep taper',
    },
    prompts: {
      anyThree: 'Enter any three of D, d, L and the taper or angle',
    },
    programs: {
      taper: 'Finishing pass',
    },
    programConventions:
      'The small end is at the face, or in a bore the large end. With a nose radius, the moves are the tool tip’s, for a taper that runs out onto a cylinder: run them under G40.',
    notices: {
      swapped: 'The small end was the larger, so the two diameters were swapped.',
      cylinder: 'The diameters are equal, so this is a cylinder.',
    },
    errors: {
      oneFact: 'The taper and the angle say the same thing. Enter one more diameter or the length.',
      pastThePoint: 'The cone comes to a point at {{max}}, so the small end would be negative.',
      cylinderHasNoTaper: 'Equal diameters are a cylinder, which has no taper or angle.',
    },
    how: `Ratio C = (D − d) ÷ L, on the diameter. It is written 1 : x, where x = 1 ÷ C. Taper per foot is 12 × C.
Half angle = atan(C ÷ 2). The included angle is twice that.
Any three values fix a taper, but its ratio and its angle count as one. A fourth value must agree with the others.
A standard taper fills in its large end, length and ratio. Morse lengths are plug depths.`,
  },
  zh: {
    name: '锥度',
    hint: '锥度、锥角、莫氏、走刀路线',
    keywords: '圆锥 莫氏 半角 锥度比 斜度',
    labels: {
      preset: '标准锥度',
      largeDiameter: '大端直径',
      smallDiameter: '小端直径',
      ratioOneTo: '锥度',
      angleIs: '已知角度',
      ratio: '锥度',
      perFoot: '每英尺锥度',
      halfAngle: '圆锥半角',
      includedAngle: '圆锥角',
      startZ: '端面位置',
    },
    options: {
      preset: {
        none: '不指定',
      },
      angleIs: {
        half: '圆锥半角',
        included: '圆锥角（全角）',
      },
    },
    families: {
      Morse: '莫氏',
      Jacobs: '贾格',
      724: '刀柄锥度',
    },
    prompts: {
      anyThree: '请输入 D、d、L、锥度或角度中的任意三项',
    },
    programs: {
      taper: '精车走刀路线',
    },
    programConventions:
      '外锥小端、内锥大端位于端面。填写刀尖圆弧半径后，程序段为假想刀尖轨迹（按锥面后接圆柱计算），须在 G40 下运行。',
    notices: {
      swapped: '小端直径大于大端，已将两者对调。',
      cylinder: '两端直径相等，这是圆柱。',
    },
    errors: {
      oneFact: '锥度和角度只算一个条件。请再输入一个直径或长度。',
      pastThePoint: '长度到 {{max}} 时已成锥尖，小端直径将为负数。',
      cylinderHasNoTaper: '两端直径相等即为圆柱，没有锥度和锥角。',
    },
    how: `锥度 C = (D − d) ÷ L，按直径计。写作 1 : x，其中 x = 1 ÷ C。每英尺锥度为 12 × C。
圆锥半角 = atan(C ÷ 2)，圆锥角是它的两倍。
任意三项即可确定圆锥，但锥度和角度只算一项。若输入第四项，必须与其余各项一致。
选择标准锥度会填入大端直径、长度和锥度。莫氏锥度的长度为塞规深度。`,
  },
};
