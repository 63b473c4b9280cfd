import { View } from 'react-native';

import { ActionGradient, AppText, Row, useSurfaceStyle } from '../../components/common';
import { createStylesHook } from '../../context/ThemeContext';
import { corners, spacing } from '../../styles';
import { CoachAvatar } from './CoachAvatar';

const TAIL_RADIUS = 6;

export function UserBubble({ text }) {
  const styles = useStyles();
  return (
    <ActionGradient style={[styles.bubble, styles.user]}>
      <AppText selectable tone="onAction" accessibilityHint="Your message">
        {text}
      </AppText>
    </ActionGradient>
  );
}

/** `trailing` is a control beside the bubble. */
export function CoachBubble({ isUrgent = false, trailing, children }) {
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  return (
    <Row gap="none" align="flex-end">
      <CoachAvatar size={28} />
      <View style={[styles.bubble, styles.coach, surfaceStyle, isUrgent && styles.urgent]}>
        {children}
      </View>
      {trailing}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  bubble: { ...corners.card, paddingHorizontal: 14, paddingVertical: spacing.md },
  user: { alignSelf: 'flex-end', maxWidth: '85%', borderBottomRightRadius: TAIL_RADIUS },
  coach: {
    flexShrink: 1,
    gap: spacing.sm,
    marginLeft: spacing.sm,
    borderBottomLeftRadius: TAIL_RADIUS,
  },
  urgent: { borderWidth: 2, borderColor: colors.red.fill },
}));
