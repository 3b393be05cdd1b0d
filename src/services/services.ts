import type { ComponentType } from 'react';

import type { PageClient } from '../api/page-client';
import type { AreaMapProps } from './area-map';
import type { Exporter } from './exporter';
import type { FollowServices } from './follow-services';

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface SystemEventsProps {
  /** Opens a route that the system asks for, as after a tap on a notification. Its identity is stable. */
  onOpenPath(path: string): void;
}

/** Everything outside the app's own code. An entry point creates it and passes it to `registerApp`. */
export interface Services extends FollowServices {
  /** Mounted once, beside the root navigator. */
  SystemEvents: ComponentType<SystemEventsProps>;
  haptics: Haptics;
  exporter: Exporter;
  pageClient: PageClient;
  AreaMap: ComponentType<AreaMapProps>;
  /** Opens an https URL in the browser. */
  openExternalUrl(url: string): Promise<void>;
}
