import type { ComponentType } from 'react';

import type { AreaMapProps } from './area-map';
import type { DataServices } from './data-services';

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

/** Everything outside the app's own code. An entry point creates it and passes it to `registerApp`. */
export interface Services extends DataServices {
  haptics: Haptics;
  AreaMap: ComponentType<AreaMapProps>;
  /** Opens an https URL in the browser. */
  openExternalUrl(url: string): Promise<void>;
}
