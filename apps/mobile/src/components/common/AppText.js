import { memo } from 'react';
import { Text } from 'react-native';

import { createStylesHook } from '../../context/ThemeContext';
import { getToneColor, typography } from '../../styles';

const TONES = ['foreground', 'muted', 'link', 'onAction', 'onForeground', 'green', 'amber', 'red'];

// Headings are already large, so they scale less than body text.
const LARGE_VARIANTS = ['display', 'title', 'heading'];

/** `variant` is a key of `typography`; `tone` is one of `TONES`; `align` is 'center' or 'right'. */
export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'foreground',
  align,
  style,
  ...textProps
}) {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 2}
      style={[styles[variant], styles[tone], styles[align], style]}
      {...textProps}
    />
  );
});

const useStyles = createStylesHook(colors => ({
  ...typography,
  ...Object.fromEntries(TONES.map(tone => [tone, { color: getToneColor(colors, tone) }])),
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));
