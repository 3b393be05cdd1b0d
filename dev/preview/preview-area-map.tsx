import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  AREA_SOURCE_ID,
  createAreaFeatures,
  createFillLayer,
  createOutlineLayers,
  createPinFeatures,
  createPinLayer,
  PIN_SOURCE_ID,
  readAreaId,
  toLngLatBounds,
  ZOOM_RANGE,
} from '../../src/adapters/map/area-layers';
import {
  BASEMAP_SOURCE_ID,
  createBackgroundLayer,
  createBasemapStyle,
  FIRST_OVERLAY_LAYER_ID,
} from '../../src/adapters/map/basemap-style';
import type { AreaMapProps } from '../../src/services/area-map';
import { FAKE_CITY_URL } from './preview-settings';

/** Dispatch one of these on `window` to see the map's failure states. */
export const MAP_FAILURE_EVENTS = { tiles: 'preview-tile-error', map: 'preview-map-error' };

function createStyle(props: AreaMapProps): StyleSpecification {
  // Sample data needs no network, so it has no tiles.
  const basemap =
    FAKE_CITY_URL === null
      ? createBasemapStyle(props.scheme)
      : { sources: {}, layers: [createBackgroundLayer(props.scheme)] };
  const overlayIndex = basemap.layers.findIndex((layer) => layer.id === FIRST_OVERLAY_LAYER_ID);
  const fillIndex = overlayIndex === -1 ? basemap.layers.length : overlayIndex;
  const style = {
    ...basemap,
    version: 8,
    sources: {
      ...basemap.sources,
      [AREA_SOURCE_ID]: { type: 'geojson', data: createAreaFeatures(props.shapes) },
      [PIN_SOURCE_ID]: { type: 'geojson', data: createPinFeatures(props.pins) },
    },
    layers: [
      ...basemap.layers.slice(0, fillIndex),
      createFillLayer(props),
      ...basemap.layers.slice(fillIndex),
      ...createOutlineLayers(props),
      createPinLayer(props),
    ],
  };
  // The two renderers declare the style's types in different versions of the specification.
  return style as StyleSpecification;
}

export function PreviewAreaMap(props: AreaMapProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  const reportTileError = useEffectEvent(() => props.onTileError?.());
  const reportMapError = useEffectEvent(() => props.onMapError?.());
  const reportPress = useEffectEvent((areaId: string | null) => props.onAreaPress?.(areaId));
  const fitCamera = useEffectEvent(() =>
    loadedMap?.resize().fitBounds(toLngLatBounds(props.camera.bounds), {
      padding: props.camera.padding,
      animate: false,
    }),
  );
  const createMap = useEffectEvent((container: HTMLElement) => {
    const map = new MapLibreMap({
      container,
      style: createStyle(props),
      bounds: toLngLatBounds(props.camera.bounds),
      interactive: props.isInteractive,
      attributionControl: { compact: true },
      dragRotate: false,
      touchPitch: false,
      ...ZOOM_RANGE,
    });
    map.touchZoomRotate.disableRotation();
    return map;
  });

  useEffect(() => {
    if (containerRef.current === null) return;
    let map: MapLibreMap;
    try {
      map = createMap(containerRef.current);
    } catch {
      // The browser has no WebGL.
      reportMapError();
      return;
    }
    map.once('style.load', () => setLoadedMap(map));
    map.on('click', ({ point }) => reportPress(readAreaId(map.queryRenderedFeatures(point).filter(isArea))));
    map.on('error', (event) =>
      'sourceId' in event && event.sourceId === BASEMAP_SOURCE_ID ? reportTileError() : reportMapError(),
    );
    const listeners = new AbortController();
    window.addEventListener(MAP_FAILURE_EVENTS.tiles, () => reportTileError(), { signal: listeners.signal });
    window.addEventListener(MAP_FAILURE_EVENTS.map, () => reportMapError(), { signal: listeners.signal });
    return () => {
      listeners.abort();
      map.remove();
    };
  }, []);

  useEffect(() => void loadedMap?.setStyle(createStyle(props)), [loadedMap, props]);

  const cameraKey = JSON.stringify(props.camera);
  useEffect(() => {
    // The map has no size while another screen covers it.
    if (loadedMap?.getContainer().clientWidth === 0) loadedMap.once('resize', () => fitCamera());
    else fitCamera();
  }, [loadedMap, cameraKey]);

  useEffect(() => {
    const attribution = loadedMap?.getContainer().querySelector<HTMLElement>('.maplibregl-ctrl-bottom-right');
    attribution?.style.setProperty('bottom', `${props.bottomInset ?? 0}px`);
  }, [loadedMap, props.bottomInset]);

  return (
    <div
      ref={containerRef}
      role="img"
      aria-label={props.accessibilityLabel}
      style={{ position: 'absolute', inset: 0, zIndex: 0 }}
    />
  );
}

function isArea(feature: { source: string }): boolean {
  return feature.source === AREA_SOURCE_ID;
}
