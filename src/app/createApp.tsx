import type { ComponentType } from 'react';
import { awaited, Awaiting } from '../shared/application/awaiting';
import type { Ports } from '../shared/application/ports';
import { ContainerContext } from '../shared/application/services';
import { createContainer } from './bootstrap/createContainer';
import { startServices } from './bootstrap/startServices';
import { AppRoot } from './providers/AppRoot';
import { APP_SLICES } from './slices';

export function createApp(ports: Ports): ComponentType {
  const container = createContainer(ports, APP_SLICES);
  const started = awaited(startServices(container));
  return function Plinthbook() {
    return (
      <ContainerContext value={container}>
        <Awaiting>
          <AppRoot started={started} />
        </Awaiting>
      </ContainerContext>
    );
  };
}
