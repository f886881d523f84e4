import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { PlatformServices } from '../services/platform';
import { createStores, type Stores } from './createStores';
import { StoresContext } from './hooks';
import { startStores } from './startStores';

interface StoresProviderProps {
  platform: PlatformServices;
  children: ReactNode;
}

/** Renders `children` once the stored state is loaded. A load failure goes to the error boundary. */
export const StoresProvider = ({ platform, children }: StoresProviderProps) => {
  const [stores, setStores] = useState<Stores | null>(null);
  const [loadError, setLoadError] = useState<Error | null>(null);

  useEffect(() => {
    const newStores = createStores(platform);
    const starting = startStores(newStores);
    starting.then(() => setStores(newStores), setLoadError);
    return () => {
      starting.then(stop => stop(), setLoadError);
    };
  }, [platform]);

  if (loadError) {
    throw loadError;
  }
  return (
    stores && (
      <StoresContext value={stores}>
        <QueryClientProvider client={stores.queryClient}>
          {children}
        </QueryClientProvider>
      </StoresContext>
    )
  );
};
