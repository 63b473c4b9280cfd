import { useRef } from 'react';
import { View } from 'react-native';
import { withTiming } from 'react-native-reanimated';

import { createStylesHook } from '../../context/ThemeContext';
import { corners, durationsMs, spacing } from '../../styles';

const DISMISS_DISTANCE = 80;

/** The drag handle of a sheet. Writes the distance dragged to the shared value `dragOffset`. */
export function SheetHandle({ dragOffset, onDismiss }) {
  const styles = useStyles();
  const startY = useRef(0);

  function getDistance(event) {
    return Math.max(0, event.nativeEvent.pageY - startY.current);
  }

  function handleGrant(event) {
    startY.current = event.nativeEvent.pageY;
  }

  function resetOffset() {
    dragOffset.set(withTiming(0, { duration: durationsMs.slow }));
  }

  function handleRelease(event) {
    if (getDistance(event) > DISMISS_DISTANCE) onDismiss();
    resetOffset();
  }

  return (
    <View
      hitSlop={{ bottom: spacing.lg }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={event => dragOffset.set(getDistance(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={resetOffset}
      style={styles.dragArea}
    >
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  dragArea: { alignItems: 'center', paddingVertical: spacing.md },
  handle: { ...corners.round, width: 40, height: 4, backgroundColor: colors.line },
}));
