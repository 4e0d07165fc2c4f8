import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

/** A store, so that hiding an overlay draws nothing else again. */
export const HasVanishedContext = createContext(createStore(() => false));

/** Once out of sight it still takes taps, which then don't reach the screen under it. */
export function Vanishing({ children }: { children: ReactNode }): ReactElement {
  const hasVanished = useStore(useContext(HasVanishedContext));
  return (
    <View
      collapsable={false}
      className={`flex-1 web:will-change-[opacity] ${hasVanished ? 'opacity-0' : ''}`}
    >
      {children}
    </View>
  );
}
