import { createStylesHook } from '../../context/ThemeContext';
import { corners, sizes, spacing } from '../../styles';
import { ActionGradient } from './ActionGradient';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { useSurfaceStyle } from './Surface';
import { Touchable } from './Touchable';

const TONE_BY_VARIANT = {
  primary: 'onAction',
  secondary: 'foreground',
  inverse: 'onForeground',
  danger: 'red',
  plain: 'link',
};

/** Without a `label` the button is square, and needs an `aria-label`. */
export function Button({ label, icon, variant = 'primary', isLoading, style, ...touchableProps }) {
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  const tone = TONE_BY_VARIANT[variant];

  return (
    <Touchable
      // Without a label, Android names a control "busy" permanently once it has been busy.
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, variant === 'secondary' ? surfaceStyle : styles[variant], style]}
      {...touchableProps}
    >
      {variant === 'primary' && <ActionGradient />}
      {isLoading && <Spinner tone={tone} />}
      {icon && !isLoading && <Icon name={icon} tone={tone} size={label ? 20 : 26} />}
      {label && (
        <AppText variant="bodyStrong" tone={tone} align="center" style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    ...corners.control,
    minHeight: sizes.control,
    minWidth: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  primary: { overflow: 'hidden' },
  inverse: { backgroundColor: colors.foreground },
  danger: { backgroundColor: colors.red.tint },
  plain: { minHeight: sizes.touchTarget },
}));
