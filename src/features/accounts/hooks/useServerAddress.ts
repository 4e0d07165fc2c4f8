import * as z from 'zod';
import { because } from '../../../../core/contracts/fields';
import { usePorts } from '../../../shared/application/services';
import { usePreference } from '../../../shared/infrastructure/preferences/preferences';

// React Native's URL accepts any text, so it can't be the judge.
const ADDRESS = /^([a-z]+):\/\/[\w.-]+(?::\d+)?(?:\/[\w./~-]*)?$/i;

interface ServerAddressViewModel {
  isChangeable: boolean;
  address: string;
  schema: z.ZodType<{ address: string }>;
  save(input: { address: string }): Promise<void>;
}

export function useServerAddress(): ServerAddressViewModel {
  const { defaultServerUrl, serverSchemes = [] } = usePorts();
  const [chosen, choose] = usePreference('serverUrl');
  const isAllowed = (address: string): boolean =>
    serverSchemes.some(
      scheme => scheme === ADDRESS.exec(address)?.[1]?.toLowerCase(),
    );
  return {
    isChangeable: serverSchemes.length > 0,
    address: chosen ?? defaultServerUrl,
    schema: z.object({
      address: z
        .string()
        .trim()
        .refine(isAllowed, because('notAServerAddress')),
    }),
    async save({ address }) {
      const url = address.replace(/\/+$/, '');
      choose(url === defaultServerUrl ? null : url);
    },
  };
}
