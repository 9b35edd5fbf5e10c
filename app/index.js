// Hermes lacks crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {createNativeDevices} from './src/devices/native/nativeDevices';

const devices = createNativeDevices();

const Root = () => <App devices={devices} />;

AppRegistry.registerComponent(name, () => Root);
