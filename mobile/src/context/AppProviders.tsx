import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { keystore } from '../lib/keystore';
import { newId } from '../lib/newId';
import { SERVER_URL } from '../lib/serverAddress';
import { AccountSync } from './AccountSync';
import { startServices, type Services } from './services';
import { ServicesProvider } from './ServicesProvider';
import { watchConnection } from './watchConnection';

async function startOnThisDevice(): Promise<Services> {
  const services = await startServices({
    serverUrl: SERVER_URL,
    storage: createAsyncStorage('trip-planner'),
    keystore,
    newId,
    now: Date.now,
    startTimer(callback, milliseconds) {
      const timer = setTimeout(callback, milliseconds);
      return () => clearTimeout(timer);
    },
  });
  watchConnection(services);
  return services;
}

// Android may mount the app again in the same process, and there must be only one sender.
let starting: Promise<Services> | undefined;

interface AppProvidersProps {
  children: ReactNode;
}

/** Mounts its children once what is stored has loaded, and never again when the account changes. */
export function AppProviders({ children }: AppProvidersProps): ReactElement | null {
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    starting ??= startOnThisDevice();
    starting.then(setServices);
  }, []);

  return services ? (
    <ServicesProvider services={services}>
      <AccountSync />
      {children}
    </ServicesProvider>
  ) : null;
}
