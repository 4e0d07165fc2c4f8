import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { createApp } from '../src/app';
import type { Ports } from '../src/shared/application/ports';

export function mountApp(ports: Ports): void {
  // Hides the tabs that aren't showing from the keyboard too.
  enableScreens();
  AppRegistry.registerComponent('Plinthbook', () => createApp(ports));
  AppRegistry.runApplication('Plinthbook', {
    rootTag: document.getElementById('root'),
  } as never);
}
