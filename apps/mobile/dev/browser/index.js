import { createBillingStandIn } from '../standIns/billing';
import {
  createHapticsStandIn,
  createLinksStandIn,
  createNetworkStandIn,
  createScreenReaderStandIn,
  createSystemSettingsStandIn,
} from '../standIns/device';
import { createNotifierStandIn } from '../standIns/notifier';
import { createWatchStandIn } from '../standIns/watch';
import { createWidgetsStandIn } from '../standIns/widgets';
import { prepareBarcodeDecoder } from './barcodeDecoder';
import { BrowserTimeInput } from './BrowserTimeInput';
import { createBrowserFiles } from './files';
import { readBrowserLocale } from './locale';
import { addPhoneStyles } from './phoneStyles';
import { createBrowserPhotoPicker } from './photoPicker';
import { createBrowserPhotos } from './photos';
import { createBrowserSharing } from './sharing';

export function createBrowserServices(devState) {
  prepareBarcodeDecoder();
  addPhoneStyles();

  return {
    billing: createBillingStandIn(devState),
    files: createBrowserFiles(),
    haptics: createHapticsStandIn(),
    links: createLinksStandIn(),
    locale: readBrowserLocale(),
    network: createNetworkStandIn(devState),
    notifier: createNotifierStandIn(devState),
    photoPicker: createBrowserPhotoPicker(),
    photos: createBrowserPhotos(),
    screenReader: createScreenReaderStandIn(),
    sharing: createBrowserSharing(),
    systemSettings: createSystemSettingsStandIn(),
    TimeInput: BrowserTimeInput,
    watch: createWatchStandIn(devState),
    widgets: createWidgetsStandIn(devState),
  };
}
