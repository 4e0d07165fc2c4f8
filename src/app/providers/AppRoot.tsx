import { QueryClientProvider } from '@tanstack/react-query';
import { use, type ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { useService } from '../../shared/application/services';
import { usePreference } from '../../shared/infrastructure/preferences/preferences';
import { QUERY_CLIENT } from '../../shared/infrastructure/query/queries';
import { DialogProvider, ThemeProvider } from '../../shared/ui';
import { RootNavigator } from '../navigation/RootNavigator';
import { TranslationProvider } from './TranslationProvider';
import { WorkspaceProvider } from './WorkspaceProvider';

// Lets the first frame draw before the window has been measured.
const UNMEASURED: Metrics = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

export function AppRoot({ started }: { started: Promise<void> }): ReactElement {
  use(started);
  const [theme] = usePreference('theme');
  return (
    <TranslationProvider>
      <QueryClientProvider client={useService(QUERY_CLIENT)}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
          <ThemeProvider preference={theme}>
            <DialogProvider>
              <WorkspaceProvider>
                <RootNavigator />
              </WorkspaceProvider>
            </DialogProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </TranslationProvider>
  );
}
