import { registerBackgroundTask } from './adapters/background-task';
import { createDeviceServices, type DeviceOptions, type DeviceServices } from './adapters/device-services';
import { registerWidget } from './adapters/widget';
import { registerApp } from './register-app';
import { loadWidgetRows } from './use-cases/follow/publish-changes';
import { BACKGROUND_CHECK, runUpdateCheck } from './use-cases/follow/update-check';

/** Registers everything that the system can start, on the real adapters. Both phone entries call it. */
export function startDeviceApp(options: DeviceOptions): void {
  let servicesPromise: Promise<DeviceServices> | null = null;

  /** Every caller shares one database connection. After a failure, the next call tries again. */
  function loadServices(): Promise<DeviceServices> {
    servicesPromise ??= createDeviceServices(options).catch((error: unknown) => {
      servicesPromise = null;
      throw error;
    });
    return servicesPromise;
  }

  registerBackgroundTask(async () => {
    const services = await loadServices();
    await services.network.refreshState();
    return (await runUpdateCheck(services, BACKGROUND_CHECK)) === 'complete';
  });
  registerWidget(async () => loadWidgetRows((await loadServices()).database));
  registerApp(loadServices);
}
