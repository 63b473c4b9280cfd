import { StyleSheet } from 'react-native';

import { corners, sizes } from '../../styles';
import { Icon } from './Icon';
import { useSurfaceStyle } from './Surface';
import { Touchable } from './Touchable';

/** A round button. `label` is for screen readers; `isPlain` removes the background. */
export function IconButton({ icon, label, tone, isPlain = false, style, ...touchableProps }) {
  const surfaceStyle = useSurfaceStyle();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPlain && surfaceStyle, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...corners.round,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
