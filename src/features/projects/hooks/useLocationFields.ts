import { useState } from 'react';
import { useForm } from 'react-final-form';
import * as z from 'zod';
import { latitude, longitude } from '../../../../core/contracts/fields';
import type { Coordinates } from '../../../shared/application/ports/location';
import { usePorts } from '../../../shared/application/services';
import { useFieldValue } from '../../../shared/ui';

const COORDINATE_DECIMALS = 6;

const coordinates = z.object({ lat: latitude, lng: longitude });

interface LocationFieldsViewModel {
  status: 'idle' | 'locating' | 'unavailable';
  /** Once both fields hold a real place. */
  point: Coordinates | undefined;
  fillFromDevice(): Promise<void>;
}

export function useLocationFields(): LocationFieldsViewModel {
  const form = useForm();
  const { locator } = usePorts();
  const [status, setStatus] =
    useState<LocationFieldsViewModel['status']>('idle');
  return {
    status,
    point: coordinates.safeParse({
      lat: useFieldValue('lat'),
      lng: useFieldValue('lng'),
    }).data,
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
