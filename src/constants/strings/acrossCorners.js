export default {
  en: {
    name: 'Across corners',
    hint: 'Hexagon, rectangle, polygon',
    keywords: 'flats af square diagonal circumscribed inscribed',
    labels: {
      sides: 'Sides',
      height: 'Height',
      inscribed: 'Inscribed dia.',
      narrowSide: 'Across flats, narrow way',
      acrossCorners: 'Across corners',
      longestDiagonal: 'Across corners, longest',
      circumscribed: 'Bar size (circumscribed Ø)',
    },
    options: { shape: { hexagon: 'Hexagon', rectangle: 'Rectangle', polygon: 'Polygon' } },
    how: `For a regular polygon with n sides, circumscribed diameter = S ÷ cos(180° ÷ n). For a hexagon that is 1.1547 × S. It is the smallest bar that the shape can be cut from.
With an even n, that is also the size across corners. With an odd n no two flats face each other, so S is the inscribed circle, and across corners is the longest diagonal.
For a rectangle, across corners = √(W² + H²).`,
  },
  zh: {
    name: '对角尺寸',
    hint: '六角、矩形、正多边形',
    keywords: '对边 六方 四方 外接圆 内切圆 对角线',
    labels: {
      sides: '边数',
      height: '高度',
      inscribed: '内切圆直径',
      narrowSide: '对边（短边）',
      acrossCorners: '对角尺寸',
      longestDiagonal: '对角（最长对角线）',
      circumscribed: '棒料直径（外接圆）',
    },
    options: { shape: { hexagon: '六角', rectangle: '矩形', polygon: '正多边形' } },
    how: `正 n 边形的外接圆直径 = S ÷ cos(180° ÷ n)，六角为 1.1547 × S。它就是加工该形状所需的最小棒料直径。
n 为偶数时，它也是对角尺寸。n 为奇数时没有相对的两边，S 指内切圆直径，对角尺寸指最长的对角线。
矩形的对角尺寸 = √(W² + H²)。`,
  },
};
