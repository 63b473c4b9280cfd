export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

/** Spread one of these into a style. */
export const corners = {
  small: { borderRadius: 12, borderCurve: 'continuous' },
  control: { borderRadius: 16, borderCurve: 'continuous' },
  card: { borderRadius: 18, borderCurve: 'continuous' },
  hero: { borderRadius: 28, borderCurve: 'continuous' },
  round: { borderRadius: 999 },
};

export const sizes = { touchTarget: 44, control: 52, tabBar: 60, maxContentWidth: 600 };

export const durationsMs = { fast: 120, medium: 220, slow: 320 };

/** Centres content at a readable width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
};
