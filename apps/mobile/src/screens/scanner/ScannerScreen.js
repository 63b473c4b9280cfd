import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';

import { Button } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { CameraFallback } from './CameraFallback';
import { CameraScanner } from './CameraScanner';
import { useScanner } from './useScanner';

export function ScannerScreen() {
  const { systemSettings } = useServices();
  const scanner = useScanner();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasCameraError, setHasCameraError] = useState(false);

  // The permission may have been granted in the system settings.
  useAppStateChange('active', refreshPermission);

  if (permission?.status === 'undetermined') {
    return (
      <CameraFallback
        scanner={scanner}
        icon="camera-outline"
        title="Scan a can in a second"
        message="Dwindle uses the camera only to read the barcode. No picture is saved or sent."
      >
        <Button label="Turn on the camera" onPress={requestPermission} />
      </CameraFallback>
    );
  }

  if (permission?.status === 'denied') {
    return (
      <CameraFallback
        scanner={scanner}
        icon="lock-closed-outline"
        title="Camera access is off"
        message="Dwindle needs the camera to read a barcode. Allow it in Settings, or search for your drink."
      >
        <Button label="Open Settings" onPress={systemSettings.openAppSettings} />
        {permission.canAskAgain && (
          <Button variant="plain" label="Ask me again" onPress={requestPermission} />
        )}
      </CameraFallback>
    );
  }

  if (hasCameraError) {
    return (
      <CameraFallback
        scanner={scanner}
        icon="videocam-off-outline"
        title="No camera available"
        message="This device has no camera, or another app is using it. You can search, or type the barcode’s digits."
      >
        <Button label="Try again" onPress={() => setHasCameraError(false)} />
      </CameraFallback>
    );
  }

  return (
    <ThemeProvider appearance="dark">
      <CameraScanner
        scanner={scanner}
        hasPermission={Boolean(permission?.granted)}
        onCameraError={() => setHasCameraError(true)}
      />
    </ThemeProvider>
  );
}
