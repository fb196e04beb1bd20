import { registerRootComponent } from 'expo';

import type { Dependencies } from '@/device/dependencies';

import { ApplicationProvider, createApplication } from './application';
import { Router } from './router';

export function registerApplication(dependencies: Dependencies): void {
  const application = createApplication(dependencies);
  registerRootComponent(function Repbook() {
    return (
      <ApplicationProvider application={application}>
        <Router />
      </ApplicationProvider>
    );
  });
}
