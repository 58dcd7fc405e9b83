// A browser left to itself would set Chinese in a serif face.
const CHINESE = '"PingFang SC", "Microsoft YaHei", "Noto Sans CJK SC", sans-serif';

export const FONTS = {
  regular: `IBMPlexSans-Regular, ${CHINESE}`,
  strong: `IBMPlexSans-SemiBold, ${CHINESE}`,
  mono: 'IBMPlexMono-Medium, monospace',
};
