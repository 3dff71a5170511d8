import { AppRegistry } from 'react-native';

import App from '../App';
import { name as appName } from '../app.json';
import { createFakeServices } from './fakes/index.js';
import PreviewSafeAreaProvider from './preview/PreviewSafeAreaProvider.js';

const fakeServices = createFakeServices({
  backingStore: window.localStorage,
  config: { apiBaseUrl: '/api' },
});

const services = {
  ...fakeServices,
  components: {
    ...fakeServices.components,
    SafeAreaProvider: PreviewSafeAreaProvider,
  },
};

// End-to-end tests and the browser console control the fakes through this global.
window.sheafServices = services;

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  initialProps: { services },
  rootTag: document.getElementById('root'),
});
