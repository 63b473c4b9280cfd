import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Row } from '../../components/common';
import { createStylesHook } from '../../context/ThemeContext';
import { corners, typography } from '../../styles';
import { CoachBubble } from './Bubbles';

const DOT_DELAYS_MS = [0, 160, 320];

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.25 } },
  animationDuration: 500,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function TypingIndicator() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <CoachBubble>
      <Row accessible gap="xs" role="progressbar" aria-label="Coach is writing" style={styles.dots}>
        {DOT_DELAYS_MS.map(animationDelay => (
          <Animated.View
            key={animationDelay}
            style={[styles.dot, !isMotionReduced && { ...PULSE_ANIMATION, animationDelay }]}
          />
        ))}
      </Row>
    </CoachBubble>
  );
}

const useStyles = createStylesHook(colors => ({
  dots: { height: typography.body.lineHeight },
  dot: { ...corners.round, width: 8, height: 8, backgroundColor: colors.muted },
}));
