import { createContext, useContext } from 'react';
import type { PlatformServices } from './PlatformServices';

const PlatformContext = createContext<PlatformServices | null>(null);

export const PlatformProvider = PlatformContext.Provider;

export const usePlatform = (): PlatformServices => {
  const platform = useContext(PlatformContext);
  if (platform === null) {
    throw new Error('usePlatform was called outside a PlatformProvider.');
  }
  return platform;
};
