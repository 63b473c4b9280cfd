import { StyleSheet } from 'react-native';

import { CanIcon } from './CanIcon';
import { Chip } from './common';

export function DrinkChip({ drink, ...chipProps }) {
  return (
    <Chip leading={<CanIcon drink={drink} height={24} />} style={styles.chip} {...chipProps} />
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 240 },
});
