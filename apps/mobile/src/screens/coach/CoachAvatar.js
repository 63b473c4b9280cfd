import { StyleSheet } from 'react-native';

import { ActionGradient, Icon } from '../../components/common';
import { corners } from '../../styles';

export function CoachAvatar({ size }) {
  return (
    <ActionGradient style={[styles.avatar, { width: size, height: size }]}>
      <Icon name="sparkles" tone="onAction" size={size / 2} />
    </ActionGradient>
  );
}

const styles = StyleSheet.create({
  avatar: { ...corners.round, alignItems: 'center', justifyContent: 'center' },
});
