import { useWindowDimensions } from 'react-native';

const DESK_WIDTH = 1024;

export const useIsDesk = (): boolean =>
  useWindowDimensions().width >= DESK_WIDTH;
