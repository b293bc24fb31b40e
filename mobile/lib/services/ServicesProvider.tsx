import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { subscribeToConnection } from '../platform/connectivity';
import { ServicesContext } from './context';
import type { Services } from './create-services';

interface ServicesProviderProps {
  services: Services;
  /** Shown until the stored session, queue and caches are in memory. */
  fallback: ReactNode;
  children: ReactNode;
}

export function ServicesProvider({ services, fallback, children }: ServicesProviderProps) {
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    void services.hydration.finally(() => setIsHydrated(true));
  }, [services]);

  useEffect(() => {
    if (!isHydrated) return;
    const unsubscribeFromConnection = subscribeToConnection((isConnected) => {
      services.setConnected(isConnected);
      onlineManager.setOnline(isConnected);
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') services.handleForeground();
    });
    return () => {
      unsubscribeFromConnection();
      appStateSubscription.remove();
    };
  }, [services, isHydrated]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {isHydrated ? children : fallback}
      </QueryClientProvider>
    </ServicesContext>
  );
}
