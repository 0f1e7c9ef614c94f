import {AppProviders} from './src/components/layout/AppProviders';
import {AppRoot} from './src/components/layout/AppRoot';
import type {Services} from './src/types/services';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps) {
  return (
    <AppProviders services={services}>
      <AppRoot />
    </AppProviders>
  );
}
