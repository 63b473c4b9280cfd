import { useEffect, useState } from 'react';

import { App } from '../src/App';
import { createDevServices } from './devServices';
import { loadDevState } from './devState';
import { DevFrame } from './panel/DevFrame';
import { storeSample } from './samples/storeSample';

async function prepareEnvironment() {
  const devState = await loadDevState();
  const services = await createDevServices(devState);

  // A journey sets `initialSample` before the first launch.
  const initialSample = devState.getValue('initialSample');
  if (initialSample) {
    await storeSample(services, initialSample);
    await devState.setValue('initialSample', null);
  }

  // Journeys control the stand-ins through this global.
  globalThis.dwindleDev = { devState, services };
  return { devState, services };
}

export function DevRoot() {
  const [environment, setEnvironment] = useState(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    prepareEnvironment().then(setEnvironment);
  }, []);

  if (!environment) return null;

  const app = <App key={launchCount} services={environment.services} />;
  if (environment.devState.getValue('isPanelHidden')) return app;

  return (
    <DevFrame {...environment} relaunchApp={() => setLaunchCount(count => count + 1)}>
      {app}
    </DevFrame>
  );
}
