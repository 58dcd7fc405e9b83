export default {
  en: {
    name: 'Arc',
    hint: 'Fillet tangent points, G02/G03',
    keywords: 'radius corner shoulder g2 g3 blend',
    labels: {
      feature: 'Shoulder',
      travel: 'Tool travel',
      diameter: 'Cylinder dia.',
      shoulderDiameter: 'Shoulder dia.',
      faceZ: 'Face position',
      radius: 'Fillet radius',
    },
    options: {
      feature: { od: 'OD shoulder', bore: 'Bore shoulder' },
      travel: { toChuck: 'Toward chuck', fromChuck: 'Away from chuck' },
    },
    programs: { arc: 'Arc block' },
    programConventions:
      'G02 and G03 are as seen with the tool behind the axis. Points are part geometry, with no nose-radius compensation.',
    errors: {
      noShoulder: {
        od: 'An OD shoulder must end above the cylinder’s diameter.',
        bore: 'A bore shoulder must end below the bore’s diameter.',
      },
      tallerThanShoulder: 'The radius is taller than the shoulder. The most is {{max}}.',
    },
    how: `The fillet is concave, and touches the cylinder and the face one radius from their corner. X is a diameter, so one radius is 2R in X.
On the cylinder: X = d, Z = face + R. On the face: X = d + 2R for an OD or d − 2R for a bore, Z = face. The centre has the second point’s X and the first point’s Z.
Toward the chuck, an OD fillet is G02 and a bore fillet is G03. The other way swaps them.`,
  },
  zh: {
    name: '圆弧',
    hint: '台阶圆角切点、G02/G03',
    keywords: '倒圆 R角 半径 轴肩 过渡 圆心',
    labels: {
      feature: '台阶类型',
      travel: '走刀方向',
      diameter: '圆柱直径',
      shoulderDiameter: '台阶面止于',
      faceZ: '台阶面位置',
      radius: '圆角半径',
    },
    options: {
      feature: { od: '外圆台阶', bore: '内孔台阶' },
      travel: { toChuck: '朝向卡盘', fromChuck: '离开卡盘' },
    },
    programs: { arc: '圆弧程序段' },
    programConventions: 'G02、G03 按刀具位于轴线后方判定。坐标为工件轮廓，未计刀尖圆弧半径补偿。',
    errors: {
      noShoulder: { od: '外圆台阶的直径必须大于圆柱直径。', bore: '内孔台阶的直径必须小于孔径。' },
      tallerThanShoulder: '半径超过台阶高度，最大为 {{max}}。',
    },
    how: `圆角为凹圆弧，两个切点距圆柱面与台阶面的交点各一个半径。X 为直径值，所以一个半径在 X 上是 2R。
圆柱面上的切点：X = d，Z = 台阶面 + R。台阶面上的切点：外圆 X = d + 2R，内孔 X = d − 2R，Z = 台阶面。圆心取后者的 X 和前者的 Z。
朝向卡盘走刀时，外圆圆角用 G02，内孔圆角用 G03；反向走刀则互换。`,
  },
};
