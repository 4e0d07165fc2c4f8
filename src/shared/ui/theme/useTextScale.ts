import { useWindowDimensions } from 'react-native';
import { usePorts } from '../../application/services';

/** How much the user has enlarged text: 2 at 200%. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return usePorts().device.textScale ?? fontScale;
}
