import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/device/native';
import { registerBackgroundNotificationHandler } from './src/services/device/native/nativeNotificationServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

registerBackgroundNotificationHandler();
AppRegistry.registerComponent(appName, () => Root);
