import { fonts, radii, spacing, typography } from '../../theme';

/** The `tagsStyles` of @native-html/render, which extend React Native's with CSS. */
export const createTagStyles = ({ colors }) => {
  // Headings stay below the title of the card that holds them.
  const majorHeading = {
    fontFamily: fonts.bold,
    fontSize: 16,
    marginTop: spacing.xs,
  };
  const minorHeading = { fontFamily: fonts.semiBold, marginTop: spacing.xs };
  return {
    body: { ...typography.body, color: colors.text },
    h1: majorHeading,
    h2: majorHeading,
    h3: minorHeading,
    h4: minorHeading,
    h5: minorHeading,
    h6: minorHeading,
    strong: { fontFamily: fonts.bold },
    // The app ships no italic face, and phones do not synthesize one reliably.
    em: { fontFamily: fonts.medium },
    del: { textDecorationLine: 'line-through' },
    a: { color: colors.primary, textDecorationLine: 'underline' },
    code: { backgroundColor: colors.tint },
    pre: {
      ...typography.bodySmall,
      whiteSpace: 'pre',
      padding: spacing.md,
      borderRadius: radii.tag,
      backgroundColor: colors.tint,
    },
    blockquote: {
      paddingLeft: spacing.md,
      borderLeftWidth: 3,
      borderLeftColor: colors.border,
      color: colors.textSecondary,
    },
    hr: { height: 1, backgroundColor: colors.border },
    th: { ...typography.label, color: colors.textSecondary },
    td: { ...typography.bodySmall, fontVariant: ['tabular-nums'] },
  };
};
