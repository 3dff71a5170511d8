const DASH_PATTERN = '4 5';
const OUTER_BAND_OPACITY = 0.16;
const INNER_BAND_OPACITY = 0.26;

/** Computed lines span gaps, because a forecast may list only a few dates. */
const LINE_ROLES = {
  history: { color: 'text', strokeWidth: 1.75, hasEndDot: true },
  median: { color: 'primary', strokeWidth: 2.5, spansGaps: true },
  reference: {
    color: 'textSecondary',
    strokeWidth: 1.75,
    isDashed: true,
    spansGaps: true,
  },
  highlight: {
    color: 'accent',
    strokeWidth: 2.25,
    hasEndDot: true,
    spansGaps: true,
  },
};

/**
 * Completes each line with the style of its `role`; its own fields take
 * precedence. Lines without a role take the theme's series colours in order.
 */
export const applyLineStyles = (lines, colors) =>
  lines.map((line, index) => {
    const styledLine = {
      color: colors.series[index % colors.series.length],
      strokeWidth: 2,
      isDashed: !line.role && index >= colors.series.length,
      ...LINE_ROLES[line.role],
      ...line,
    };
    return {
      ...styledLine,
      color: colors[styledLine.color] ?? styledLine.color,
      dashPattern: styledLine.isDashed ? DASH_PATTERN : undefined,
    };
  });

/** `bands` is ordered widest first. `stackedOpacity` is what the overlap shows. */
export const applyBandStyles = (bands, colors) =>
  bands.map((band, index) => ({
    spansGaps: true,
    ...band,
    isBand: true,
    color: colors.primary,
    opacity: index === 0 ? OUTER_BAND_OPACITY : INNER_BAND_OPACITY,
    stackedOpacity:
      1 - (1 - OUTER_BAND_OPACITY) * (1 - INNER_BAND_OPACITY) ** index,
  }));
