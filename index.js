import { AppRegistry } from 'react-native';
import { createPhoneApp } from './App';
import { name } from './app.json';
import { createNativePorts } from './src/native';

const App = createPhoneApp(createNativePorts());

AppRegistry.registerComponent(name, () => App);
