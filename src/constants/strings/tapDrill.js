export default {
  en: {
    name: 'Tap drill',
    hint: 'Drill size, depth, tapping feed',
    keywords: 'thread blind hole point engagement unc unf metric',
    labels: {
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
    how: `With no engagement given, the theoretical hole is D − P, and the drill is the chart’s. With one, the hole is D − 1.299 × P × % ÷ 100, and the drill is the nearest in stock. These are for cutting taps: forming taps need a larger hole.
Point length = drill ÷ 2 ÷ tan(point angle ÷ 2). Drill depth = threaded depth + allowance + point length.
The tapping feed per rev equals the pitch.`,
  },
  zh: {
    name: '攻丝底孔',
    hint: '钻头直径、孔深、攻丝进给',
    keywords: '螺纹 丝锥 攻牙 盲孔 钻尖',
    labels: {
      engagement: '牙高率',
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
    errors: { noThreadLeft: '最接近的标准钻头已留不出牙型，请提高牙高率。' },
    how: `不填牙高率时，理论底孔 = D − P，钻头按底孔表选取。填写后，理论底孔 = D − 1.299 × P × 牙高率 ÷ 100，钻头取最接近的标准规格。以上适用于切削丝锥，挤压丝锥的底孔要更大。
钻尖长度 = 钻头直径 ÷ 2 ÷ tan(顶角 ÷ 2)。钻孔深度 = 螺纹深度 + 余量 + 钻尖长度。
攻丝的每转进给等于螺距。`,
  },
};
