export default {
  en: {
    name: 'Tap drill',
    hint: 'Drill size, depth, rigid tapping',
    keywords: 'thread blind hole point engagement unc unf metric npt bsp g84 m29',
    labels: {
      threadFeed: 'Feed per minute',
      engagement: 'Engagement',
      pointAngle: 'Drill point angle',
      threadDepth: 'Threaded depth',
      allowance: 'Blind allowance',
      drill: 'Tap drill',
      theoretical: 'Theoretical hole',
      pointLength: 'Drill point length',
      drillDepth: 'Drill depth, to the tip',
      feed: 'Tapping feed',
    },
    notices: {
      noChartDrill:
        'The charts list no drill for this size, so this is the stock drill nearest the theoretical hole.',
      noAllowance: 'With no allowance, the tap’s lead has no room below the full thread.',
    },
    errors: {
      noThreadLeft: 'The nearest stock drill would leave no thread. Raise the engagement.',
    },
    programs: {
      tap: 'Rigid tapping',
    },
    programConventions:
      'Z0 is the face. The tap’s tip goes to the threaded depth, so its last full turn is one lead-in shallower.',
    how: `With no engagement given, the theoretical hole is D − P, and the drill is the chart’s. With one, the hole is D − 1.299 × P × % ÷ 100, and the drill is the nearest in stock. These are for cutting taps: forming taps need a larger hole.
Point length = drill ÷ 2 ÷ tan(point angle ÷ 2). Drill depth = threaded depth + allowance + point length.
The tapping feed per rev equals the pitch. With a threaded depth there is a rigid-tapping block, for a right-hand tap on the centre line.`,
  },
  zh: {
    name: '攻丝底孔',
    hint: '钻头直径、孔深、刚性攻丝',
    keywords: '螺纹 丝锥 攻牙 盲孔 钻尖',
    labels: {
      threadFeed: '每分钟进给',
      engagement: '螺纹牙高百分比',
      pointAngle: '钻头顶角',
      threadDepth: '螺纹深度',
      allowance: '盲孔余量',
      drill: '底孔钻头',
      theoretical: '理论底孔直径',
      pointLength: '钻尖长度',
      drillDepth: '钻孔深度（至钻尖）',
      feed: '攻丝进给',
    },
    notices: {
      noChartDrill: '底孔表中没有这一规格，已取最接近理论底孔的标准钻头。',
      noAllowance: '未留余量，丝锥的切削锥在完整螺纹以下没有空间。',
    },
    errors: { noThreadLeft: '最接近的标准钻头已留不出牙型，请提高牙高百分比。' },
    programs: {
      tap: '刚性攻丝',
    },
    programConventions: '端面为 Z0。丝锥尖端到达螺纹深度，完整螺纹会浅一个切削锥的长度。',
    how: `不填牙高百分比时，理论底孔 = D − P，钻头按底孔表选取。填写后，理论底孔 = D − 1.299 × P × 百分比 ÷ 100，钻头取最接近的标准规格。以上适用于切削丝锥，挤压丝锥的底孔要更大。
钻尖长度 = 钻头直径 ÷ 2 ÷ tan(顶角 ÷ 2)。钻孔深度 = 螺纹深度 + 余量 + 钻尖长度。
攻丝的每转进给等于螺距。填写螺纹深度后生成刚性攻丝程序段，适用于中心线上的右旋丝锥。`,
  },
};
