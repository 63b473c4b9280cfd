import { Text } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { getToneColor, typography } from '../../styles';

// Headings are already large, so they scale less than body text.
const LARGE_VARIANTS = ['display', 'title', 'heading'];

/** `variant` is a key of `typography`; `tone` is a text colour such as 'softInk' or 'red'. */
export function AppText({ variant = 'body', tone = 'ink', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 2}
      style={[typography[variant], { color: getToneColor(colors, tone), textAlign: align }, style]}
      {...textProps}
    />
  );
}
