export const FONTS = {
  regular: 'IBMPlexSans-Regular',
  strong: 'IBMPlexSans-SemiBold',
  mono: 'IBMPlexMono-Medium',
};
