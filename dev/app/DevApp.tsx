import { createApp } from '@exerta/mobile/App';
import { lazy, Suspense, type ReactNode } from 'react';

import { DevPanel } from './panel/DevPanel';
import { loadDevState } from './simulation';
import { createStandInServices } from './standIns';
import { PushBanner } from './standIns/PushBanner';

const App = lazy(async () => {
  await loadDevState();
  return { default: createApp(createStandInServices()) };
});

export function DevApp(): ReactNode {
  return (
    <Suspense>
      <App />
      <PushBanner />
      <DevPanel />
    </Suspense>
  );
}
