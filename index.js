import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './platform/createNativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
