import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Column, EmptyState, Screen, ScreenHeader } from '../../components/common';
import { ScanIllustration } from './ScanIllustration';
import { ScannerActions } from './ScannerActions';

/** The scanner without a running camera. `children` are the buttons that can start it. */
export function CameraFallback({ scanner, icon, title, message, children }) {
  const navigation = useNavigation();

  return (
    <Screen
      header={<ScreenHeader title="Scan a can" onClose={navigation.goBack} />}
      footer={<ScannerActions scanner={scanner} />}
    >
      <Column style={styles.content}>
        <EmptyState illustration={<ScanIllustration icon={icon} />} title={title} message={message}>
          {children}
        </EmptyState>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
