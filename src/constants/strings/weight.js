export default {
  en: {
    name: 'Weight',
    hint: 'Bar, tube, hex and plate',
    keywords: 'mass stock density kg lb material blank',
    labels: {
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
    errors: { noWall: 'The tube has no wall: this must be less than the outer diameter.' },
    how: `Weight = section × length × density × quantity.
The section is π × D² ÷ 4 for a round bar, π × (D² − d²) ÷ 4 for a tube, 0.866 × S² for a hex bar and W × T for a plate.
Densities are typical values. Add your own under Settings, Materials.`,
  },
  zh: {
    name: '重量',
    hint: '圆棒、管、六角棒、板',
    keywords: '质量 毛坯 下料 密度 材料 公斤',
    labels: {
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
    errors: { noWall: '没有壁厚：内径必须小于外径。' },
    how: `重量 = 截面积 × 长度 × 密度 × 数量。
截面积：圆棒 π × D² ÷ 4，圆管 π × (D² − d²) ÷ 4，六角棒 0.866 × S²，板材 W × T。
密度为典型值。可在“设置”的“材料”中添加自己的材料。`,
  },
};
