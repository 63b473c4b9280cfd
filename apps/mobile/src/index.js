import { registerRootComponent } from 'expo';

import { App } from './App';
import { createServices } from './services';

const services = createServices(process.env.EXPO_PUBLIC_API_URL);

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
