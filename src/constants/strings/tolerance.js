export default {
  en: {
    name: 'Tolerance',
    hint: 'ISO 286 zones and limits',
    keywords: 'fit deviation it h6 h7 h8 h9 h11 g6 f7 js6 k6 m6 n6 p6 hole shaft',
    labels: {
      kind: 'Feature',
      letter: 'Letter',
      grade: 'Grade',
      nominal: 'Nominal size',
      upper: 'Upper deviation',
      lower: 'Lower deviation',
      max: 'Max',
      min: 'Min',
      width: 'Tolerance',
      mid: 'Mid size',
    },
    options: { mode: { iso: 'ISO 286', manual: 'Manual' }, kind: { hole: 'Hole', shaft: 'Shaft' } },
    errors: {
      sizeNotInTable: 'Not in table: sizes go up to 500 mm.',
      zoneNotInTable: 'Not in table: {{zone}} exists only up to 3 mm.',
      belowLower: 'Cannot be below the lower deviation. Check both signs.',
      noSizeLeft: 'The smallest size would be zero or less.',
    },
    how: `Max = nominal + upper deviation, and min = nominal + lower deviation. Both deviations may have the same sign. The mid size is the one to aim for.
In ISO 286, the letter places the zone and the grade sets its width. Capitals are holes. A size on the border of two steps belongs to the lower one: 30 mm is in 18 to 30.
The tables come from public copies of the standard.`,
  },
  zh: {
    name: '公差',
    hint: 'ISO 286 公差带与极限尺寸',
    keywords: '配合 偏差 孔 轴 中值 等级',
    labels: {
      kind: '类别',
      letter: '基本偏差',
      grade: '公差等级',
      nominal: '公称尺寸',
      upper: '上偏差',
      lower: '下偏差',
      max: '最大',
      min: '最小',
      width: '公差',
      mid: '中间尺寸',
    },
    options: { mode: { iso: 'ISO 286', manual: '手动输入' }, kind: { hole: '孔', shaft: '轴' } },
    errors: {
      sizeNotInTable: '表中无此项：尺寸最大为 500 mm。',
      zoneNotInTable: '表中无此项：{{zone}} 只用于 3 mm 及以下。',
      belowLower: '不能小于下偏差，请检查正负号。',
      noSizeLeft: '最小极限尺寸将小于或等于零。',
    },
    how: `最大极限尺寸 = 公称尺寸 + 上偏差，最小极限尺寸 = 公称尺寸 + 下偏差。两个偏差可以同号。编程时宜取中间尺寸。
ISO 286 中，字母决定公差带的位置，等级决定其大小，大写字母表示孔。处于分界的尺寸属于较小的一段，如 30 mm 属于 18 至 30。
表中数据取自标准的公开转载资料。`,
  },
};
