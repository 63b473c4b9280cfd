import { useState } from 'react';
import { TextInput } from 'react-native';

import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { corners, fonts, sizes, spacing, typography } from '../../styles';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { useSurfaceStyle } from './Surface';

/** A labelled input with its `error` or `hint` below. Other props go to the `TextInput`. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="xs" style={style}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <Row style={[styles.box, surfaceStyle, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint || undefined}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </Row>
      {error ? (
        <AppText variant="small" tone="red" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    ...corners.control,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.red.text },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 140,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.foreground,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
