import { createCatalogClient, createCoachClient } from '@dwindle/api-client';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createCatalogStandIn } from './standIns/catalog';
import { createMovableClock } from './standIns/clock';
import { createCoachStandIn } from './standIns/coach';
import { createFallibleStorage } from './standIns/storage';

/** Returns the address of the server that `npm run dev` started beside Metro, or null. */
function getDevServerUrl() {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT;
  if (!port) return null;
  const metroHost = Platform.OS === 'web' ? location.host : Constants.expoConfig.hostUri;
  return `http://${metroHost.replace(/:\d+$/, '')}:${port}`;
}

// Each set is imported on demand, because neither loads on the other's platform.
async function createPlatformServices(devState) {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser');
    return createBrowserServices(devState);
  }
  const { createServices } = await import('../src/services');
  return createServices();
}

/** The dev values `catalogUrl` and `coachUrl` let a journey name a server of its own. */
export async function createDevServices(devState) {
  const serverUrl = getDevServerUrl();
  const hasCoachModel = process.env.EXPO_PUBLIC_DEV_COACH === 'server';
  const catalogUrl = devState.getValue('catalogUrl') ?? serverUrl;
  const coachUrl = devState.getValue('coachUrl') ?? (hasCoachModel ? serverUrl : null);

  return {
    ...(await createPlatformServices(devState)),
    catalog: catalogUrl ? createCatalogClient(catalogUrl) : createCatalogStandIn(devState),
    clock: createMovableClock(devState),
    coach: coachUrl ? createCoachClient(coachUrl) : createCoachStandIn(devState),
    storage: createFallibleStorage(devState),
  };
}
