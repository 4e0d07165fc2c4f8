import { createContext, useContext } from 'react';
import type { DependencyContainer } from 'tsyringe';
import type { Ports } from './ports';

/** Names a service in the container, and remembers its type. */
export type ServiceToken<Service> = symbol & { readonly service?: Service };

export const serviceToken = <Service>(name: string): ServiceToken<Service> =>
  Symbol(name);

/** Registers a service that is made once, when it is first needed. */
export type Provide = <Service>(
  token: ServiceToken<Service>,
  create: (get: <Needed>(needed: ServiceToken<Needed>) => Needed) => Service,
) => void;

export const PORTS = serviceToken<Ports>('ports');

export const resolve = <Service>(
  container: DependencyContainer,
  token: ServiceToken<Service>,
): Service => container.resolve<Service>(token);

export const ContainerContext = createContext<DependencyContainer | null>(null);

export function useService<Service>(token: ServiceToken<Service>): Service {
  const container = useContext(ContainerContext);
  if (!container) {
    throw new Error('useService needs a ContainerContext above it');
  }
  return resolve(container, token);
}

export const usePorts = (): Ports => useService(PORTS);
