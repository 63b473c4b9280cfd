import { BARCODE_TYPES } from '@dwindle/catalog';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText, Column, IconButton, Row } from '../../components/common';
import { createStylesHook } from '../../context/ThemeContext';
import { contentColumn, corners, spacing } from '../../styles';
import { ScannerActions } from './ScannerActions';

const SCANNER_SETTINGS = { barcodeTypes: BARCODE_TYPES };
// Longer than the diagonal of any screen.
const SCRIM_SPREAD = 2000;

/** The camera preview with its controls. The camera runs only while the screen is focused. */
export function CameraScanner({ scanner, hasPermission, onCameraError }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && hasPermission && (
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={scanner.handleRead}
          onMountError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.viewfinder, scanner.hasRead && styles.viewfinderWithRead]} />
      <SafeAreaView style={styles.controls}>
        <Row justify="space-between">
          <IconButton icon="close" label="Close" onPress={navigation.goBack} />
          <AppText variant="bodyStrong" role="heading" align="center" style={styles.title}>
            Point at the barcode
          </AppText>
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            label="Torch"
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            tone={isTorchOn ? 'onForeground' : 'foreground'}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={isTorchOn && styles.torchOn}
          />
        </Row>
        <Column gap="sm">
          <ScannerActions scanner={scanner} />
        </Column>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop[0] },
  viewfinder: {
    ...corners.hero,
    position: 'absolute',
    top: '20%',
    alignSelf: 'center',
    width: 280,
    height: 172,
    borderWidth: 3,
    borderColor: colors.foreground,
    // The shadow dims the preview around the frame.
    boxShadow: `0 0 0 ${SCRIM_SPREAD}px ${colors.scrim}`,
  },
  viewfinderWithRead: { borderColor: colors.green.text },
  controls: {
    ...contentColumn,
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  torchOn: { backgroundColor: colors.foreground },
}));
