/** PostScript names. The family selects the weight: never set `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const createTextStyle = (
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing = 0,
) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const typography = {
  price: createTextStyle(fonts.bold, 34, 41, -0.6),
  screenTitle: createTextStyle(fonts.bold, 28, 34, -0.5),
  metric: createTextStyle(fonts.bold, 22, 28, -0.3),
  headerTitle: createTextStyle(fonts.bold, 19, 24, -0.2),
  cardTitle: createTextStyle(fonts.bold, 17, 22, -0.1),
  body: createTextStyle(fonts.regular, 15, 22),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 20),
  bodySmall: createTextStyle(fonts.regular, 13, 18),
  label: createTextStyle(fonts.semiBold, 13, 18),
  subtitle: createTextStyle(fonts.medium, 13, 18),
  caption: createTextStyle(fonts.medium, 12, 16),
  captionStrong: createTextStyle(fonts.bold, 12, 16),
  axis: createTextStyle(fonts.medium, 11, 14),
  tab: createTextStyle(fonts.semiBold, 11, 14),
};

/** Limits of the phone's text scaling: for scrolling content and fixed bars. */
export const maxFontScales = { content: 2, header: 1.3, tabBar: 1.15 };
