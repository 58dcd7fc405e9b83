export default {
  en: {
    name: 'Chamfer',
    hint: 'End point on an OD or a bore',
    keywords: 'bevel edge break c 45 id',
    labels: {
      side: 'Side',
      sizeBy: 'Size given as',
      startX: 'Dia. at the face',
      angle: 'Angle from axis',
      axial: 'Axial length',
      leg: 'Radial leg',
      direction: 'Tool direction',
    },
    options: {
      side: { od: 'Outside (OD)', id: 'Bore (ID)' },
      sizeBy: { axial: 'Axial length', leg: 'Radial leg' },
    },
    errors: {
      pastTheAxis:
        'This would end at a negative diameter. Its radial leg is {{leg}}, and the most is {{max}}.',
    },
    how: `The chamfer starts on the face and runs toward the chuck. The angle α is measured from the spindle axis: radial leg = axial length × tan α.
X is a diameter. An OD grows: end X = start X + 2 × leg. A bore shrinks: end X = start X − 2 × leg. End Z = start Z − axial length.
Points are part geometry, with no nose-radius compensation.`,
  },
  zh: {
    name: '倒角',
    hint: '外圆、内孔倒角终点',
    keywords: 'C角 孔口 斜角 坐标',
    labels: {
      side: '位置',
      sizeBy: '已知尺寸',
      startX: '端面处直径',
      angle: '与轴线夹角',
      axial: '轴向长度',
      leg: '径向边长',
      direction: '走刀方向',
    },
    options: { side: { od: '外圆', id: '内孔' }, sizeBy: { axial: '轴向长度', leg: '径向边长' } },
    errors: { pastTheAxis: '终点直径将为负数。径向边长为 {{leg}}，最大只能是 {{max}}。' },
    how: `倒角从端面开始，朝卡盘方向走刀。角度 α 从主轴轴线量起：径向边长 = 轴向长度 × tan α。
X 为直径值。外圆直径变大：终点 X = 起点 X + 2 × 径向边长。内孔直径变小：终点 X = 起点 X − 2 × 径向边长。终点 Z = 起点 Z − 轴向长度。
坐标为工件轮廓，未计刀尖圆弧半径补偿。`,
  },
};
