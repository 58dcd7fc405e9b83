export default {
  en: {
    name: 'Bolt circle',
    hint: 'Hole positions on a PCD',
    keywords: 'pitch pattern flange bcd coordinates holes',
    labels: {
      holes: 'Holes',
      pcd: 'Pitch circle',
      centreY: 'Centre',
      startAngle: 'Start angle',
      step: 'Angle between holes',
    },
    notices: {
      plainCoordinates:
        'X and Y are plain coordinates here, not diameters. Angles run anticlockwise from +X.',
    },
    columns: {
      hole: 'Hole',
      angle: 'Angle',
      y: 'Y',
    },
    how: `Hole i lies at θ = start angle + (i − 1) × 360° ÷ n.
X = centre X + PCD ÷ 2 × cos θ, and Y = centre Y + PCD ÷ 2 × sin θ.
Copy all separates the table with tabs, so it pastes into a spreadsheet as columns.`,
  },
  zh: {
    name: '圆周均布孔',
    hint: '分度圆上的孔位坐标',
    keywords: '螺栓孔 分孔 法兰 均布 等分 节圆',
    labels: {
      holes: '孔数',
      pcd: '分度圆直径',
      centreY: '圆心',
      startAngle: '起始角',
      step: '相邻孔夹角',
    },
    notices: { plainCoordinates: '这里的 X、Y 是普通坐标，不是直径值。角度从 +X 起按逆时针计。' },
    columns: {
      hole: '孔号',
      angle: '角度',
      y: 'Y',
    },
    how: `第 i 个孔的角度 θ = 起始角 + (i − 1) × 360° ÷ n。
X = 圆心 X + PCD ÷ 2 × cos θ，Y = 圆心 Y + PCD ÷ 2 × sin θ。
“复制全部”的表格以制表符分隔，粘贴到电子表格即可自动分列。`,
  },
};
