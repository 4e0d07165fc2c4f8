import { useState } from 'react';
import { useForm } from 'react-final-form';
import { usePorts } from '../../../shared/application/services';

const COORDINATE_DECIMALS = 6;

interface LocationFieldsViewModel {
  status: 'idle' | 'locating' | 'unavailable';
  fillFromDevice(): Promise<void>;
}

export function useLocationFields(): LocationFieldsViewModel {
  const form = useForm();
  const { locator } = usePorts();
  const [status, setStatus] =
    useState<LocationFieldsViewModel['status']>('idle');
  return {
    status,
    async fillFromDevice() {
      setStatus('locating');
      const place = await locator.locate();
      setStatus(place ? 'idle' : 'unavailable');
      if (place) {
        form.change('lat', Number(place.lat.toFixed(COORDINATE_DECIMALS)));
        form.change('lng', Number(place.lng.toFixed(COORDINATE_DECIMALS)));
      }
    },
  };
}
