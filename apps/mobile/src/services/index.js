import { createCatalogClient, createCoachClient } from '@dwindle/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBilling } from './billing';
import { createClock } from './clock';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createLinks } from './links';
import { readLocale } from './locale';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { createPhotoPicker } from './photoPicker';
import { createPhotos } from './photos';
import { createScreenReader } from './screenReader';
import { createSharing } from './sharing';
import { createSystemSettings } from './systemSettings';
import { TimeInput } from './TimeInput';
import { createWatch } from './watch';
import { createWidgets } from './widgets';

/** Creates the phone's adapters. Each adapter's file documents its interface. */
export function createServices(apiUrl) {
  return {
    billing: createBilling(),
    catalog: createCatalogClient(apiUrl),
    clock: createClock(),
    coach: createCoachClient(apiUrl),
    files: createFiles(),
    haptics: createHaptics(),
    links: createLinks(),
    locale: readLocale(),
    network: createNetwork(),
    notifier: createNotifier(),
    photoPicker: createPhotoPicker(),
    photos: createPhotos(),
    screenReader: createScreenReader(),
    sharing: createSharing(),
    storage: AsyncStorage,
    systemSettings: createSystemSettings(),
    TimeInput,
    watch: createWatch(),
    widgets: createWidgets(),
  };
}
