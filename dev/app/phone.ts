import { AppRegistry } from 'react-native';
import { createPhoneApp } from '../../App';
import { name } from '../../app.json';
import { createNativePorts } from '../../src/native';
import { createPollingGateway } from './pollingGateway';

// The iOS simulator shares the computer's loopback; Android reaches it through `adb reverse`.
const App = createPhoneApp({
  ...createNativePorts(),
  defaultServerUrl: 'http://localhost:4000',
  createPushGateway: createPollingGateway,
  serverSchemes: ['https', 'http'],
});

AppRegistry.registerComponent(name, () => App);
