type FontSize = [size: string, { lineHeight: string; letterSpacing: string }];

function fontSize(size: number, lineHeight: number, tracking = 0): FontSize {
  return [`${size}px`, { lineHeight: `${lineHeight}px`, letterSpacing: `${tracking}px` }];
}

/** A family for each weight, because Android does not pick a loaded font by its weight. */
export const FONT_FAMILIES = {
  regular: 'DMSans_400Regular',
  strong: 'DMSans_600SemiBold',
  heavy: 'DMSans_700Bold',
};

export const FONT_SIZES = {
  display: fontSize(28, 33, -0.5),
  title: fontSize(22, 27, -0.3),
  section: fontSize(18, 23, -0.2),
  body: fontSize(16, 24),
  note: fontSize(15, 22),
  label: fontSize(14, 20, 0.1),
  small: fontSize(13, 18, 0.2),
  tiny: fontSize(11, 14, 0.3),
  // No line height: with one, iOS sets a text field's words off centre.
  field: '16px',
};
