import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip, Note, Row, Sheet } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/useFormat';

const HOURS = [...Array(24).keys()];

/** Closes with the chosen hour, from 0 to 23. */
export function DayStartSheet({ selectedHour, onClose }) {
  const { uses24HourClock } = useServices().locale;
  const { formatHour } = useFormat();
  const { fontScale } = useWindowDimensions();
  // Four columns, three with AM and PM, and fewer as the text grows.
  const flexBasis = `${(uses24HourClock ? 22 : 30) * Math.max(1, fontScale)}%`;

  return (
    <Sheet
      title="When does your day start?"
      subtitle="Up past midnight? Pick an hour when you are asleep, and a late can counts toward the day before."
      onClose={onClose}
    >
      <Row wrap role="radiogroup" aria-label="Hour">
        {HOURS.map(hour => (
          <Chip
            key={hour}
            label={formatHour(hour)}
            isSelected={hour === selectedHour}
            onPress={() => onClose(hour)}
            style={[styles.chip, { flexBasis }]}
          />
        ))}
      </Row>
      <Note>Drinks that you have already logged keep their day.</Note>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: 0 },
});
