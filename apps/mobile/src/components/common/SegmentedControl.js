import { StyleSheet, View } from 'react-native';

import { corners, sizes, spacing } from '../../styles';
import { ActionGradient } from './ActionGradient';
import { AppText } from './AppText';
import { useSurfaceStyle } from './Surface';
import { Touchable } from './Touchable';

/** `options` is `[{ value, label }]`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange }) {
  const surfaceStyle = useSurfaceStyle();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, surfaceStyle]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            isRepeatable
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <ActionGradient />}
            <AppText
              variant="bodyStrong"
              tone={isSelected ? 'onAction' : 'foreground'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...corners.control, flexDirection: 'row', padding: spacing.xs },
  segment: {
    ...corners.small,
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
