import { useTheme } from '../../src/context/ThemeContext';
import { fonts, sizes } from '../../src/styles';

export function BrowserTimeInput({ label, value, onChange }) {
  const { colors, isDark } = useTheme();
  const style = {
    height: sizes.touchTarget,
    border: 0,
    background: 'transparent',
    color: colors.foreground,
    colorScheme: isDark ? 'dark' : 'light',
    font: `16px ${fonts.semiBold}`,
  };

  function handleChange(event) {
    // The value is empty while the hour or the minute is cleared.
    if (event.target.value) onChange(event.target.value);
  }

  return (
    <input type="time" aria-label={label} value={value} onChange={handleChange} style={style} />
  );
}
