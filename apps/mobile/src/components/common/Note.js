import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

/** Secondary text with a leading icon. */
export function Note({ icon = 'information-circle-outline', tone = 'muted', role, children }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} tone={tone} size={16} style={styles.icon} />
      <AppText variant="small" tone={tone} role={role} style={styles.text}>
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
