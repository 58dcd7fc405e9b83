export default {
  en: {
    name: 'Weight',
    hint: 'Bar, tube, hex and plate',
    keywords: 'mass stock density kg lb material blank',
    labels: {
      barLength: 'Bar length',
      cutOff: 'Cut-off width',
      remnant: 'Remnant per bar',
      perBar: 'Parts per bar',
      bars: 'Bars to buy',
      bought: 'Weight bought',
      innerDiameter: 'Inner diameter',
      thickness: 'Thickness',
      quantity: 'Quantity',
      total: 'Total weight',
      totalLb: 'Total in pounds',
      each: 'Weight of one',
      volume: 'Volume of one',
      density: 'Density',
    },
    options: { shape: { round: 'Round', tube: 'Tube', hex: 'Hex', plate: 'Plate' } },
    errors: {
      barTooShort:
        'The part is longer than its bar allows. With its cut-off and the remnant, one part needs {{min}}.',
      noWall: 'The tube has no wall: this must be less than the outer diameter.',
    },
    groups: {
      buying: 'What to buy',
    },
    how: `Weight = section × length × density × quantity.
The section is π × D² ÷ 4 for a round bar, π × (D² − d²) ÷ 4 for a tube, 0.866 × S² for a hex bar and W × T for a plate.
Parts per bar = (bar length − remnant) ÷ (length + cut-off), rounded down. What is bought is whole bars.
Densities are typical values. Add your own under Settings, Materials.`,
  },
  zh: {
    name: '重量',
    hint: '圆棒、管、六角棒、板',
    keywords: '质量 毛坯 下料 密度 材料 公斤',
    labels: {
      barLength: '原料长度',
      cutOff: '切口宽度',
      remnant: '每根料头',
      perBar: '每根件数',
      bars: '采购根数',
      bought: '采购重量',
      innerDiameter: '内径',
      thickness: '厚度',
      quantity: '数量',
      total: '总重',
      totalLb: '总重（磅）',
      each: '单件重量',
      volume: '单件体积',
      density: '密度',
    },
    options: { shape: { round: '圆棒', tube: '圆管', hex: '六角棒', plate: '板材' } },
    errors: {
      barTooShort: '原料不够一件的长度。加上切口和料头，至少需要 {{min}}。',
      noWall: '没有壁厚：内径必须小于外径。',
    },
    groups: {
      buying: '备料',
    },
    how: `重量 = 截面积 × 长度 × 密度 × 数量。
截面积：圆棒 π × D² ÷ 4，圆管 π × (D² − d²) ÷ 4，六角棒 0.866 × S²，板材 W × T。
每根件数 =（原料长度 − 料头）÷（长度 + 切口），向下取整。采购按整根计。
密度为典型值。可在“设置”的“材料”中添加自己的材料。`,
  },
};
