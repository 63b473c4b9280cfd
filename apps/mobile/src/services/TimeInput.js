import { createMoment } from '@dwindle/taper';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Chip } from '../components/common';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { useFormat } from '../hooks/useFormat';

// The pickers take a Date. Only its time is used, so it is on a fixed day with no clock change.
const REFERENCE_DAY = '2025-01-20';

/** The time input interface: a component whose `value` and `onChange` argument are 'HH:mm'. */
export function TimeInput({ label, value, onChange }) {
  const { locale } = useServices();
  const { colors, isDark } = useTheme();
  const { formatTime } = useFormat();

  const pickerProps = {
    mode: 'time',
    value: new Date(`${REFERENCE_DAY}T${value}:00`),
    onValueChange: (event, date) => onChange(createMoment(date).time),
  };

  if (Platform.OS === 'android') {
    return (
      <Chip
        label={formatTime(value)}
        aria-label={`${label}, ${formatTime(value)}`}
        onPress={() =>
          DateTimePickerAndroid.open({ ...pickerProps, is24Hour: locale.uses24HourClock })
        }
      />
    );
  }

  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.link}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
