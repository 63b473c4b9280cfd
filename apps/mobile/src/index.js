import { registerRootComponent } from 'expo';
import { useState } from 'react';

import { App } from './App';
import { createServices } from './services';
import { createLinks } from './services/links';
import { reloadOnTimeZoneChange } from './services/timeZone';

const services = createServices(process.env.EXPO_PUBLIC_API_URL);

function Root() {
  // Android can mount the root for a new activity, with its own launch URL, in a running process.
  const [activityServices] = useState(() => ({ ...services, links: createLinks() }));
  return <App services={activityServices} />;
}

reloadOnTimeZoneChange();
registerRootComponent(Root);
