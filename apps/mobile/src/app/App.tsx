import type { ReactNode } from 'react';

import { RootNavigator, type RootNavigatorProps } from '../navigation/RootNavigator';
import type { Services } from '../services/services';
import { DictionariesProvider } from '../state/dictionaries';
import { CreditsProvider } from '../state/entitlement';
import { ServicesContext } from '../state/services';
import { SettingsProvider } from '../state/settings';
import { BackgroundTasks } from './BackgroundTasks';
import { ErrorBoundary } from './ErrorBoundary';
import { InterfaceProvider } from './InterfaceProvider';
import { QueryProvider } from './QueryProvider';

interface AppProps extends RootNavigatorProps {
  services: Services;
}

export function App({ services, initialState }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <ErrorBoundary crashReporter={services.crashReporter}>
        <QueryProvider>
          <SettingsProvider>
            <DictionariesProvider>
              <CreditsProvider>
                <BackgroundTasks />
                <InterfaceProvider>
                  <RootNavigator initialState={initialState} />
                </InterfaceProvider>
              </CreditsProvider>
            </DictionariesProvider>
          </SettingsProvider>
        </QueryProvider>
      </ErrorBoundary>
    </ServicesContext>
  );
}
