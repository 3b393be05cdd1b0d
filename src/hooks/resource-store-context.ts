import { createContext, use } from 'react';

import type { ResourceStore } from '../use-cases/resources/resource-store';

export const ResourceStoreContext = createContext<ResourceStore | null>(null);

export function useResourceStore(): ResourceStore {
  const store = use(ResourceStoreContext);
  if (store === null) throw new Error('useResourceStore requires a ResourceStoreContext provider');
  return store;
}
