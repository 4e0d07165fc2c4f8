import { createContext, useContext } from 'react';
import palette from './palette.json';

export type Colours = typeof palette.light;

export const IsDarkContext = createContext(false);

export const useIsDark = (): boolean => useContext(IsDarkContext);

/** The theme's values, for what takes no class: drawings, icons and navigation. */
export const useColours = (): Colours =>
  palette[useIsDark() ? 'dark' : 'light'];
