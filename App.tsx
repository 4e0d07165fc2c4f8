import './src/native/polyfills';
import './global.css';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createApp } from './src/app';
import type { Ports } from './src/shared/application/ports';

/** Call once a process: Android mounts the root again whenever it rebuilds the activity. */
export function createPhoneApp(ports: Ports): ComponentType {
  const App = createApp(ports);
  return function PhoneApp() {
    return (
      <GestureHandlerRootView>
        <App />
      </GestureHandlerRootView>
    );
  };
}
