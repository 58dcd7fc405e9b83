export default {
  en: {
    name: 'Roughness',
    hint: 'Ra and Rz from feed and nose',
    keywords: 'surface finish radius insert convert',
    labels: {
      largestFeed: 'Largest feed',
      from: 'Convert from',
      rz: 'Roughness',
      ra: 'Roughness',
      theoretical: 'Theoretical',
      empirical: 'Empirical',
    },
    options: {
      mode: { turned: 'From feed', feed: 'Feed for Ra', convert: 'Ra ↔ Rz' },
      from: { rz: 'From Rz', ra: 'From Ra' },
    },
    notices: {
      empirical: 'Ra ≈ Rz ÷ 4 is an empirical rule of thumb. Measure the part to accept it.',
    },
    errors: {
      rougherThanNose:
        'This nose cannot leave a surface that rough by feed alone. The most is {{max}}.',
      widerThanNose:
        'The formula holds only while the feed is at most twice the nose radius, {{max}}.',
    },
    how: `A round nose leaves scallops one feed apart. Their height is Rz = f² ÷ (8 × rε). Vibration, wear and a built-up edge make a real surface rougher.
Ra ≈ Rz ÷ 4 suits a regular turned surface. Other processes have other ratios.
The largest feed for a given Ra is f = √(32 × rε × Ra). Stay somewhat below it.`,
  },
  zh: {
    name: '粗糙度',
    hint: 'Ra、Rz 估算与换算',
    keywords: '表面 光洁度 刀尖圆弧 残留高度',
    labels: {
      largestFeed: '最大进给',
      from: '换算方向',
      rz: '粗糙度',
      ra: '粗糙度',
      theoretical: '理论值',
      empirical: '经验值',
    },
    options: {
      mode: { turned: '由进给算', feed: '由 Ra 求进给', convert: 'Ra、Rz 换算' },
      from: { rz: '已知 Rz', ra: '已知 Ra' },
    },
    notices: { empirical: 'Ra ≈ Rz ÷ 4 只是经验关系，验收请以实测为准。' },
    errors: {
      rougherThanNose: '此刀尖圆弧仅靠进给车不出这么粗的表面，最大为 {{max}}。',
      widerThanNose: '进给不超过刀尖圆弧半径的两倍（{{max}}）时公式才适用。',
    },
    how: `圆弧刀尖每转留下一道刀痕，残留高度 Rz = f² ÷ (8 × rε)。振动、磨损和积屑瘤会使实际表面更粗糙。
Ra ≈ Rz ÷ 4 适用于规则的车削表面，其他加工方法的比值不同。
给定 Ra 时的最大进给 f = √(32 × rε × Ra)，实际应略低于此值。`,
  },
};
