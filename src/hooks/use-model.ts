import { useMemo, useSyncExternalStore } from 'react';

import { observeModel, type BuildModel, type ModelObserver } from '../use-cases/resources/model-observer';
import { useResourceStore } from './resource-store-context';

export interface ObservedModel<Model> extends Pick<ModelObserver<Model>, 'retry' | 'refresh'> {
  model: Model;
}

/** Loads the resources that `buildModel` reads, and renders again as they change. Memoize `buildModel`. */
export function useModel<Model>(buildModel: BuildModel<Model>): ObservedModel<Model> {
  const store = useResourceStore();
  const observer = useMemo(() => observeModel(store, buildModel), [store, buildModel]);
  const model = useSyncExternalStore(observer.subscribe, observer.getModel);
  return { model, retry: observer.retry, refresh: observer.refresh };
}
