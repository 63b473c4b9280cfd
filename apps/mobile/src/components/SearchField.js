import { LIMITS } from '@dwindle/schemas';
import { StyleSheet } from 'react-native';

import { spacing } from '../styles';
import { IconButton, TextField } from './common';

export function SearchField({ value, onChangeText, ...fieldProps }) {
  const clearButton = (
    <IconButton
      isPlain
      icon="close-circle"
      tone="muted"
      label="Clear search"
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );

  return (
    <TextField
      isLabelHidden
      icon="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={LIMITS.searchQueryLength}
      value={value}
      onChangeText={onChangeText}
      trailing={value === '' ? null : clearButton}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md, marginLeft: -spacing.sm },
});
