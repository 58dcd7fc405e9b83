export default {
  en: {
    name: 'Arc',
    hint: 'Fillets and rounds, G02/G03',
    keywords: 'radius corner shoulder g2 g3 blend tangent',
    labels: {
      feature: 'Side',
      corner: 'Corner',
      travel: 'Tool travel',
      diameters: {
        od: 'Cylinder dia.',
        bore: 'Bore dia.',
      },
      shoulderDiameter: 'Shoulder dia.',
      faceZ: 'Face position',
      radius: 'Radius',
      cylinderAngle: 'Cylinder’s slope',
      faceAngle: 'Face’s slope',
    },
    options: {
      feature: {
        od: 'Outside',
        bore: 'Bore',
      },
      corner: {
        fillet: 'Fillet',
        round: 'Round',
      },
      travel: {
        toChuck: 'Toward chuck',
        fromChuck: 'Away from chuck',
      },
    },
    programs: {
      arc: 'Arc moves',
    },
    programConventions:
      'The results are the part’s own points. With a nose radius, the moves are the tool tip’s: run them under G40.',
    errors: {
      noShoulder: {
        od: 'An OD shoulder must end above the cylinder’s diameter.',
        bore: 'A bore shoulder must end below the bore’s diameter.',
      },
      tallerThanShoulder: 'The radius is taller than the shoulder. The most is {{max}}.',
      pastTheAxis: 'This radius would reach past the axis. The most is {{max}}.',
      faceNotSteeper: 'The face must be steeper than the cylinder. Both angles are from the axis.',
    },
    how: `d and Z are the sharp corner, as a drawing gives it. A fillet is concave and a round convex. Each touches its two lines R × tan((β − α) ÷ 2) from that corner: one radius, at a square corner. X is a diameter.
Toward the chuck, an outside fillet is G02 and an outside round G03. A bore swaps them, and so does the other direction.
With a nose radius r, the moves are those of the imaginary tip: tip 3 outside, and 2 in a bore. A fillet is then cut at R − r, and a round at R + r.`,
  },
  zh: {
    name: '圆弧',
    hint: '圆角切点、G02/G03',
    keywords: '倒圆 R角 半径 轴肩 过渡 圆心',
    labels: {
      feature: '位置',
      corner: '圆角类型',
      travel: '走刀方向',
      diameters: {
        od: '外圆直径',
        bore: '孔径',
      },
      shoulderDiameter: '台阶直径',
      faceZ: '台阶面位置',
      radius: '圆角半径',
      cylinderAngle: '柱面与轴线夹角',
      faceAngle: '端面与轴线夹角',
    },
    options: {
      feature: {
        od: '外圆',
        bore: '内孔',
      },
      corner: {
        fillet: '凹圆角',
        round: '凸圆角',
      },
      travel: {
        toChuck: '朝向卡盘',
        fromChuck: '离开卡盘',
      },
    },
    programs: {
      arc: '圆弧程序段',
    },
    programConventions:
      '结果为工件轮廓上的点。填写刀尖圆弧半径后，程序段为假想刀尖轨迹，须在 G40 下运行。',
    errors: {
      noShoulder: {
        od: '外圆台阶的直径必须大于外圆直径。',
        bore: '内孔台阶的直径必须小于孔径。',
      },
      tallerThanShoulder: '半径超过台阶高度，最大为 {{max}}。',
      pastTheAxis: '圆角将越过轴线，最大为 {{max}}。',
      faceNotSteeper: '端面必须比柱面更陡。两个角度都从轴线量起。',
    },
    how: `d 和 Z 是图纸上的尖角点。凹圆角、凸圆角的两个切点距尖角各 R × tan((β − α) ÷ 2)，直角时就是一个半径。X 为直径值。
朝向卡盘走刀时，外圆凹圆角用 G02，凸圆角用 G03；内孔互换，反向走刀也互换。
填写刀尖圆弧半径 r 后，程序段为假想刀尖的轨迹：外圆为 3 号刀尖，内孔为 2 号。凹圆角按 R − r、凸圆角按 R + r 编程。`,
  },
};
