export default {
  en: {
    name: 'Chamfer',
    hint: 'Start and end, outside or in a bore',
    keywords: 'bevel edge break c 45 id od',
    labels: {
      given: 'Diameter given',
      sizeBy: 'Size is the',
      start: 'Start',
      startX: 'Dia. at the face',
      diameter: 'Finished dia.',
      size: 'Size',
      startZ: 'Face position',
      angle: 'Angle from axis',
      axial: 'Axial length',
      leg: 'Radial leg',
      direction: 'Tool direction',
    },
    options: {
      side: {
        od: 'Outside (OD)',
        id: 'Bore (ID)',
      },
      given: {
        face: 'Dia. at the face',
        finished: 'Dia. on drawing',
      },
      sizeBy: {
        axial: 'Axial length',
        leg: 'Radial leg',
      },
    },
    programs: {
      chamfer: 'Chamfer moves',
    },
    programConventions:
      'The results are the part’s own points. With a nose radius, the moves are the tool tip’s: run them under G40.',
    errors: {
      pastTheAxis:
        'This would reach a negative diameter: its radial leg is {{leg}}. The most here is {{max}}.',
    },
    how: `The chamfer starts on the face and runs toward the chuck. The angle α is measured from the spindle axis: radial leg = axial length × tan α.
X is a diameter. Outside, end X = start X + 2 × leg. In a bore, end X = start X − 2 × leg. End Z = start Z − axial length. The diameter on a drawing is the end X.
With a nose radius r, the start moves toward the part by 2r × (1 − tan(45° − α ÷ 2)) in X, and the end by r × (1 − tan(α ÷ 2)) in Z.`,
  },
  zh: {
    name: '倒角',
    hint: '外圆、内孔倒角的起点和终点',
    keywords: 'C角 孔口 斜角 坐标',
    labels: {
      given: '已知直径',
      sizeBy: '倒角尺寸指',
      start: '起点',
      startX: '端面处直径',
      diameter: '图纸直径',
      size: '倒角尺寸',
      startZ: '端面位置',
      angle: '与轴线夹角',
      axial: '轴向长度',
      leg: '径向宽度（单边）',
      direction: '走刀方向',
    },
    options: {
      side: {
        od: '外圆',
        id: '内孔',
      },
      given: {
        face: '已知端面处直径',
        finished: '已知图纸直径',
      },
      sizeBy: {
        axial: '轴向长度',
        leg: '径向宽度（单边）',
      },
    },
    programs: {
      chamfer: '倒角程序段',
    },
    programConventions:
      '结果为工件轮廓上的点。填写刀尖圆弧半径后，程序段为假想刀尖轨迹，须在 G40 下运行。',
    errors: {
      pastTheAxis: '直径将为负数：径向宽度为 {{leg}}。此项最大为 {{max}}。',
    },
    how: `倒角从端面开始，朝卡盘方向走刀。角度 α 从主轴轴线量起：径向宽度 = 轴向长度 × tan α。
X 为直径值。外圆：终点 X = 起点 X + 2 × 径向宽度。内孔：终点 X = 起点 X − 2 × 径向宽度。终点 Z = 起点 Z − 轴向长度。图纸上的直径就是终点 X。
填写刀尖圆弧半径 r 后，起点在 X 向朝工件偏移 2r × (1 − tan(45° − α ÷ 2))，终点在 Z 向偏移 r × (1 − tan(α ÷ 2))。`,
  },
};
