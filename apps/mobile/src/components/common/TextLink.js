import { StyleSheet } from 'react-native';

import { sizes } from '../../styles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function TextLink({ label, variant = 'label', tone = 'link', style, ...touchableProps }) {
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      <AppText variant={variant} tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
