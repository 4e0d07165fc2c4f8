import { useEffect } from 'react';
import { loadAhead } from '../../shared/application/onDemand';
import { usePorts } from '../../shared/application/services';

/** Placed after the first screen, so that it starts only when that has been drawn. */
export function CodeLoader(): null {
  const { device } = usePorts();
  useEffect(() => {
    void device.whenCodeIsStored?.().then(loadAhead);
  }, [device]);
  return null;
}
