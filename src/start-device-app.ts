import { registerBackgroundTask } from './adapters/background-task';
import { createDeviceServices, type DeviceOptions } from './adapters/device-services';
import { registerWidget } from './adapters/widget';
import { registerApp } from './register-app';
import type { Services } from './services/services';
import { loadWidgetRows } from './use-cases/follow/publish-changes';
import { BACKGROUND_CHECK, runUpdateCheck } from './use-cases/follow/update-check';

/** Registers everything that the system can start, on the real adapters. Both phone entries call it. */
export function startDeviceApp(options: DeviceOptions): void {
  let servicesPromise: Promise<Services> | null = null;

  /** Every caller shares one database connection. After a failure, the next call tries again. */
  function loadServices(): Promise<Services> {
    servicesPromise ??= createDeviceServices(options).catch((error: unknown) => {
      servicesPromise = null;
      throw error;
    });
    return servicesPromise;
  }

  registerBackgroundTask(
    async () => (await runUpdateCheck(await loadServices(), BACKGROUND_CHECK)) === 'complete',
  );
  registerWidget(async () => loadWidgetRows((await loadServices()).database));
  registerApp(loadServices);
}
