/** Android finds a font by its file's name and iOS by its PostScript name; ours are the same. */
export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'IBMPlexMono-Regular',
  monoBold: 'IBMPlexMono-Bold',
};
