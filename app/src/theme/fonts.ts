/** Android finds a font by its file's name and iOS by its PostScript name; ours are the same. */
export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'IBMPlexMono-Regular',
  monoBold: 'IBMPlexMono-Bold',
};

/** The header and the tab bar follow the phone's text size only this far, as they have no room to wrap. */
export const BAR_TEXT_SCALE = 1.15;
