import { QueryObserver, replaceEqualDeep } from '@tanstack/query-core';

import type { ReadResource, Resource, ResourceState } from './resource';
import type { ResourceStore } from './resource-store';

/**
 * A pure function from the states of resources to what a screen shows. It runs again whenever a resource that
 * it read changes, so the data of one resource can decide which resource it reads next.
 */
export type BuildModel<Model> = (read: ReadResource) => Model;

export interface ModelObserver<Model> {
  /** Parts of the model that did not change keep their identity. */
  getModel(): Model;
  /**
   * Starts loading, and calls `listener` after each change. `isSettled` is true when no resource is loading or
   * refreshing. The returned function stops loading, and cancels the place's own requests.
   */
  subscribe(listener: (isSettled: boolean) => void): () => void;
  /** Fetches the failed resources again: those in `resourceKeys`, or all of them. */
  retry(resourceKeys?: readonly string[]): Promise<void>;
  /** Fetches everything again, except baselines that loaded. */
  refresh(): Promise<void>;
}

function hasFailed(state: ResourceState<unknown>): boolean {
  return state.status === 'ready' ? state.refreshFailure !== null : state.status !== 'loading';
}

function isPending(state: ResourceState<unknown>): boolean {
  return state.status === 'ready' ? state.isRefreshing : state.status === 'loading';
}

export function observeModel<Model>(
  store: ResourceStore,
  buildModel: BuildModel<Model>,
): ModelObserver<Model> {
  let resources = new Map<string, Resource<unknown>>();
  let result = rebuildModel(undefined);

  function rebuildModel(previousModel: Model | undefined): { model: Model } | { error: unknown } {
    resources = new Map();
    try {
      const model = buildModel((resource) => {
        resources.set(resource.key, resource);
        return store.getState(resource);
      });
      return { model: replaceEqualDeep(previousModel, model) };
    } catch (error) {
      if (store.rejectStoredCopies([...resources.values()])) return rebuildModel(previousModel);
      // Thrown from a timer, the error would end the app. `getModel` throws it to the error boundary.
      return { error };
    }
  }

  function subscribe(listener: (isSettled: boolean) => void): () => void {
    const unsubscribers = new Map<string, () => void>();
    let timer: ReturnType<typeof setTimeout> | null = null;

    function observeResources() {
      for (const [key, unsubscribe] of unsubscribers) {
        if (resources.has(key)) continue;
        unsubscribe();
        unsubscribers.delete(key);
      }
      for (const [key, resource] of resources) {
        if (unsubscribers.has(key)) continue;
        const observer = new QueryObserver(store.queryClient, store.getQueryOptions(resource));
        unsubscribers.set(key, observer.subscribe(scheduleUpdate));
      }
    }

    // Responses that arrive together cause one rebuild.
    function scheduleUpdate() {
      timer ??= setTimeout(() => {
        timer = null;
        result = rebuildModel('model' in result ? result.model : undefined);
        observeResources();
        listener(![...resources.values()].some((resource) => isPending(store.getState(resource))));
      }, 0);
    }

    observeResources();
    scheduleUpdate();
    return () => {
      if (timer !== null) clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  function refreshWhere(predicate: (resource: Resource<unknown>) => boolean): Promise<void> {
    return store.refresh([...resources.values()].filter(predicate));
  }

  return {
    getModel() {
      if ('error' in result) throw result.error;
      return result.model;
    },
    subscribe,
    retry: (resourceKeys) =>
      refreshWhere(
        (resource) => hasFailed(store.getState(resource)) && (resourceKeys?.includes(resource.key) ?? true),
      ),
    async refresh() {
      // A baseline can take minutes, so the caller does not wait for it.
      void refreshWhere((resource) => resource.scope === 'baseline' && hasFailed(store.getState(resource)));
      await refreshWhere((resource) => resource.scope !== 'baseline');
    },
  };
}

/** Loads every resource of a model and returns the final model. `onUpdate` receives each version of it. */
export function resolveModel<Model>(
  store: ResourceStore,
  buildModel: BuildModel<Model>,
  onUpdate?: (model: Model) => void,
): Promise<Model> {
  const observer = observeModel(store, buildModel);
  return new Promise((resolve, reject) => {
    const unsubscribe = observer.subscribe((isSettled) => {
      try {
        const model = observer.getModel();
        onUpdate?.(model);
        if (!isSettled) return;
        unsubscribe();
        resolve(model);
      } catch (error) {
        unsubscribe();
        reject(error);
      }
    });
  });
}
