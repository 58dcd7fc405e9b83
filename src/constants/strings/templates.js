const cycles = { g71: 'G71 + G70', g72: 'G72 + G70', g76: 'G76' };

export default {
  en: {
    name: 'Templates',
    hint: 'G71, G72 and G76 cycles',
    keywords: 'macro canned program roughing facing g70 finish thread contour shaft',
    labels: {
      cycle: 'Cycle',
      profile: 'Profile',
      points: 'Points, from the face toward the chuck',
      point: 'Point {{number}}',
      pointColumns: {
        x: 'Diameter',
        z: 'Position',
        angle: 'In place of X or Z: angle',
        corner: 'Radius or chamfer',
      },
      externalThread: 'External thread',
      internalThread: 'Internal thread',
      rootX: 'Root dia. at end',
      depth: 'Depth of cut',
      retract: 'Retract',
      allowanceX: 'Finish on dia.',
      allowanceZ: 'Finish on face',
      finishFeed: 'Finish feed',
      firstBlock: 'First block',
      lastBlock: 'Last block',
      tool: 'Tool',
      leadBy: 'Lead given as',
      threadDepth: 'Thread depth',
      taper: 'Taper, radial',
      passes: 'Rough passes',
      threadPasses: 'Passes',
      time: 'Time in cut',
    },
    hints: {
      noseRadius: 'Needed for a slope or a corner. 0 writes the part’s own points.',
    },
    columns: {
      number: 'Point',
      z: 'Z',
      radius: 'Arc',
    },
    options: {
      cycle: {
        g71: 'G71 turn',
        g72: 'G72 face',
        g76: 'G76 thread',
      },
      profile: {
        step: 'Step',
        points: 'Points',
      },
      leadBy: {
        lead: 'Lead',
        tpi: 'Threads per inch',
      },
      points: {
        r: 'R',
        c: 'C',
      },
    },
    cycles,
    programs: {
      g71: 'G71 roughing, with G70',
      g72: 'G72 face roughing, with G70',
      profile: 'The profile’s moves alone',
    },
    programConventions:
      'Z0 is the face. With a nose radius, the points are the tool tip’s: run them under G40.',
    errors: {
      startInProfile: {
        od: 'The start is inside the part: it must be above the end X.',
        bore: 'The start is inside the part: in a bore it must be below the end X.',
      },
      endBeforeStart: 'Must be below the start Z, since the cut runs toward the chuck.',
      noStockLeft:
        'This leaves nothing to rough between the start and the profile. The most is {{max}}.',
      blockOrder: 'Must be above the first block’s number.',
      taperPastAxis: 'This taper would start at a negative diameter.',
      startInThread:
        'The start is inside the thread. Outside, start at {{above}} or more; inside, at {{below}} or less.',
      toolAngle: 'G76 takes 0, 29, 30, 55, 60 or 80.',
      firstRow: 'The first point needs its X, and takes no angle.',
      rowTooLittle: 'Enter an X, a Z or both, or delete this point.',
      rowTooMuch: 'X, Z and an angle are one too many. Clear one.',
      faceNeedsX: 'A line at 90° keeps its Z, so it needs an X.',
      cylinderNeedsZ: 'A line at 0° keeps its X, so it needs a Z.',
      turnsBackInX: 'The profile turns back in X. This cycle cannot cut an undercut or a groove.',
      turnsBackInZ:
        'The profile turns back in Z. It must run toward the chuck: is a minus missing?',
      samePoint: 'This is the same point as the last.',
      noCorner: 'The line runs straight on here, so there is no corner to round or chamfer.',
      cornerTooLarge: 'This corner overlaps the next point or corner. The most is {{max}}.',
      startInsidePart: 'The start X, {{x}}, is inside the part: it must be above this point.',
      startOutsideBore:
        'The start X, {{x}}, is inside the part: in a bore it must be below this point.',
      startBehindPoint: 'The start Z, {{z}}, is behind this point, inside the part.',
    },
    how: `G71 roughs along Z and G72 along X. G70 then finishes the profile at the finish feed. Depth of cut and retract are per side, and the finish allowance in X is on the diameter. Type allowances as positive, also in a bore.
Points are the drawing’s sharp corners. An empty X or Z repeats the last; with an angle from the axis, it is worked out. R or C puts a radius or a chamfer on that corner, and a chamfer’s size runs along each leg. The profile must not turn back.
The passes include the last one along the contour. The time is that in cut, finish included, without rapids.
G76 cuts an external thread if it starts above the root, and an internal one if it starts below. Its depth and cuts are per side. The taper R is the root’s radius at the start less that at the end. Pull-out is in tenths of the lead.`,
  },
  zh: {
    name: '程序模板',
    hint: 'G71、G72、G76 循环',
    keywords: '宏程序 复合循环 粗车 端面 精车 螺纹 轮廓 切削深度',
    labels: {
      cycle: '循环',
      profile: '轮廓',
      points: '轮廓点（从端面到卡盘）',
      point: '第 {{number}} 点',
      pointColumns: {
        x: '直径',
        z: '位置',
        angle: '代替 X 或 Z：与轴线夹角',
        corner: '圆角或倒角',
      },
      externalThread: '外螺纹',
      internalThread: '内螺纹',
      rootX: '终点牙底直径',
      depth: '背吃刀量',
      retract: '退刀量',
      allowanceX: 'X 余量（直径）',
      allowanceZ: 'Z 余量',
      finishFeed: '精车进给',
      firstBlock: '起始段号',
      lastBlock: '结束段号',
      tool: '刀号',
      leadBy: '已知导程或牙数',
      threadDepth: '牙深',
      taper: '锥度半径差',
      passes: '粗车刀数',
      threadPasses: '刀数',
      time: '切削时间',
    },
    hints: {
      noseRadius: '有斜面或圆角时必填。填 0 则按工件轮廓写出。',
    },
    columns: {
      number: '序号',
      z: 'Z',
      radius: '圆弧',
    },
    options: {
      cycle: {
        g71: 'G71 纵车',
        g72: 'G72 端面',
        g76: 'G76 螺纹',
      },
      profile: {
        step: '单台阶',
        points: '多点',
      },
      leadBy: {
        lead: '导程',
        tpi: '每英寸牙数',
      },
      points: {
        r: '圆角',
        c: '倒角',
      },
    },
    cycles,
    programs: {
      g71: 'G71 粗车循环与 G70',
      g72: 'G72 端面粗车循环与 G70',
      profile: '仅轮廓程序段',
    },
    programConventions: '端面为 Z0。填写刀尖圆弧半径后，坐标为假想刀尖轨迹，须在 G40 下运行。',
    errors: {
      startInProfile: {
        od: '起点在工件内部，必须大于终点 X。',
        bore: '起点在工件内部，镗孔时必须小于终点 X。',
      },
      endBeforeStart: '朝卡盘方向切削，必须小于起点 Z。',
      noStockLeft: '起点与轮廓之间已没有可粗车的余量，最大为 {{max}}。',
      blockOrder: '必须大于起始段号。',
      taperPastAxis: '按此锥度，起点处直径将为负数。',
      startInThread: '起点在螺纹内部。外螺纹不能小于 {{above}}，内螺纹不能大于 {{below}}。',
      toolAngle: 'G76 只接受 0、29、30、55、60 或 80。',
      firstRow: '第一点必须填 X，且不能填角度。',
      rowTooLittle: '请填写 X 或 Z，或删除此点。',
      rowTooMuch: 'X、Z、角度只能填两项，请清空一项。',
      faceNeedsX: '90° 的线段 Z 不变，需要填 X。',
      cylinderNeedsZ: '0° 的线段 X 不变，需要填 Z。',
      turnsBackInX: '轮廓在 X 向回头。此循环不能车凹槽或倒锥。',
      turnsBackInZ: '轮廓在 Z 向回头。必须朝卡盘方向排列：是否漏了负号？',
      samePoint: '与上一点重合。',
      noCorner: '此处是直线，没有可倒圆或倒角的拐角。',
      cornerTooLarge: '此圆角或倒角与相邻的点重叠，最大为 {{max}}。',
      startInsidePart: '起点 X（{{x}}）在工件内部，必须大于此点直径。',
      startOutsideBore: '起点 X（{{x}}）在工件内部，镗孔时必须小于此点直径。',
      startBehindPoint: '起点 Z（{{z}}）在此点之后，位于工件内部。',
    },
    how: `G71 沿 Z 向粗车，G72 沿 X 向粗车，随后由 G70 以精车进给完成轮廓。背吃刀量和退刀量为单边值，X 向精车余量为直径值。余量一律填正值，内孔也一样。
轮廓点是图纸上的尖角点。X 或 Z 留空表示与上一点相同；填了与轴线的夹角，则自动算出。R 或 C 在该点加圆角或倒角，倒角尺寸沿两条边量取。轮廓不能回头。
刀数包含最后沿轮廓的一刀。时间为切削时间，含精车，不含快移。
G76 的起点在牙底之外时车外螺纹，在牙底之内时车内螺纹。牙深和切深为单边值。锥度 R 为起点与终点的牙底半径差。退尾量以导程的十分之一为单位。`,
  },
};
