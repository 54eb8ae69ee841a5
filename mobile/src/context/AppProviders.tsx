import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState, Screen } from '../components/ui';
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
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) {
      starting ??= startOnThisDevice();
      starting.then(setServices, () => {
        starting = undefined;
        setFailed(true);
      });
    }
  }, [failed]);

  // Going on without the stored drafts could write over them.
  if (failed) {
    return (
      <Screen title="Trip Planner">
        <EmptyState
          icon="alert-circle-outline"
          title="Your trips could not be read"
          message="The app cannot open its storage on this device. Nothing has been erased."
          action={{ label: 'Try again', onPress: () => setFailed(false) }}
        />
      </Screen>
    );
  }
  return services ? (
    <ServicesProvider services={services}>
      <AccountSync />
      {children}
    </ServicesProvider>
  ) : null;
}
