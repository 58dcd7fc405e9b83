export default {
  en: {
    name: 'Taper',
    hint: 'Ratio, angles and tool path',
    keywords: 'cone conical morse half included angle',
    labels: {
      largeDiameter: 'Large end',
      smallDiameter: 'Small end',
      ratioOneTo: 'Taper',
      angleIs: 'Angle given as',
      ratio: 'Ratio',
      halfAngle: 'Half angle',
      includedAngle: 'Included angle',
    },
    options: { angleIs: { half: 'Half angle', included: 'Included angle' } },
    prompts: { anyThree: 'Enter any three of D, d, L and the taper or angle' },
    programs: { taper: 'Tool path, outside taper' },
    programConventions:
      'The small end is at Z0, the face. Points are part geometry, with no nose-radius compensation.',
    notices: {
      swapped: 'The small end was the larger, so the two diameters were swapped.',
      cylinder: 'The diameters are equal, so this is a cylinder.',
    },
    errors: {
      oneFact: 'The taper and the angle say the same thing. Enter one more diameter or the length.',
      pastThePoint: 'The cone comes to a point at {{max}}, so the small end would be negative.',
      cylinderHasNoTaper: 'Equal diameters are a cylinder, which has no taper or angle.',
    },
    how: `Ratio C = (D − d) ÷ L, on the diameter. It is written 1 : x, where x = 1 ÷ C.
Half angle = atan(C ÷ 2). The included angle is twice that.
Any three values fix a taper, but its ratio and its angle count as one. A fourth value must agree with the others.`,
  },
  zh: {
    name: '锥度',
    hint: '锥度比、锥角、走刀路线',
    keywords: '圆锥 莫氏 半角 大端 小端 斜度',
    labels: {
      largeDiameter: '大端直径',
      smallDiameter: '小端直径',
      ratioOneTo: '锥度',
      angleIs: '已知角度',
      ratio: '锥度比',
      halfAngle: '圆锥半角',
      includedAngle: '圆锥角',
    },
    options: { angleIs: { half: '圆锥半角', included: '圆锥角（全角）' } },
    prompts: { anyThree: '请输入 D、d、L、锥度或角度中的任意三项' },
    programs: { taper: '外锥走刀路线' },
    programConventions: '小端位于端面 Z0。坐标为工件轮廓，未计刀尖圆弧半径补偿。',
    notices: { swapped: '小端直径大于大端，已将两者对调。', cylinder: '两端直径相等，这是圆柱。' },
    errors: {
      oneFact: '锥度和角度只算一个条件。请再输入一个直径或长度。',
      pastThePoint: '长度到 {{max}} 时已成锥尖，小端直径将为负数。',
      cylinderHasNoTaper: '两端直径相等即为圆柱，没有锥度和锥角。',
    },
    how: `锥度比 C = (D − d) ÷ L，按直径计。写作 1 : x，其中 x = 1 ÷ C。
圆锥半角 = atan(C ÷ 2)，圆锥角是它的两倍。
任意三项即可确定圆锥，但锥度和角度只算一项。若输入第四项，必须与其余各项一致。`,
  },
};
