import { createStylesHook } from '../../context/ThemeContext';
import { corners, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useSurfaceStyle } from './Surface';
import { Touchable } from './Touchable';

/** A pill-shaped button. With `isSelected` defined it is a radio button. */
export function Chip({
  label,
  icon,
  iconTone,
  leading,
  trailingIcon,
  isSelected,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  const tone = isSelected ? 'onForeground' : 'foreground';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.chip, isSelected ? styles.selected : surfaceStyle, style]}
      {...touchableProps}
    >
      {leading}
      {icon && <Icon name={icon} size={18} tone={iconTone ?? tone} />}
      <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    ...corners.round,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  selected: { backgroundColor: colors.foreground },
  label: { flexShrink: 1 },
}));
