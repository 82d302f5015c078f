import { registerRootComponent } from 'expo';

import { readConfig } from './src/device/config';
import { createRealServices } from './src/device/real-services';
import { App } from './src/shell/app';

const services = createRealServices(readConfig());

registerRootComponent(() => <App services={services} />);
