import { Camera, GeoJSONSource, Layer, LogManager, Map } from '@maplibre/maplibre-react-native';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AreaMapProps } from '../../services/area-map';
import { spacing } from '../../ui/theme';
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
} from './area-layers';
import { createBasemapStyle, FIRST_OVERLAY_LAYER_ID } from './basemap-style';

/** The default hitbox of 44 points spans several ZIP areas at the city's zoom level. */
const AREA_HITBOX = { top: 1, right: 1, bottom: 1, left: 1 };
const TILE_ERROR_PATTERN = /Failed to load (tile|source|glyph)/;

const tileErrorListeners = new Set<() => void>();

// MapLibre Native has no event for a failed tile. It reports one to the log, which has a single handler.
LogManager.onLog(({ message }) => {
  const isTileError = TILE_ERROR_PATTERN.test(message);
  if (isTileError) tileErrorListeners.forEach((listener) => listener());
  return isTileError;
});

export function DeviceAreaMap(props: AreaMapProps) {
  const { scheme, shapes, camera, isInteractive, bottomInset = 0, onAreaPress, onTileError } = props;
  const mapStyle = useMemo(() => createBasemapStyle(scheme), [scheme]);
  // GeoJSONSource serializes an object on every render, and passes a string through.
  const areaJson = useMemo(() => JSON.stringify(createAreaFeatures(shapes)), [shapes]);
  const viewState = { bounds: toLngLatBounds(camera.bounds), padding: camera.padding };

  useEffect(() => {
    if (!onTileError) return;
    tileErrorListeners.add(onTileError);
    return () => void tileErrorListeners.delete(onTileError);
  }, [onTileError]);

  return (
    <View style={StyleSheet.absoluteFill} accessible role="img" aria-label={props.accessibilityLabel}>
      <Map
        mapStyle={mapStyle}
        // A surface view ignores rounded corners and screen transitions.
        androidView="texture"
        dragPan={isInteractive}
        touchZoom={isInteractive}
        doubleTapZoom={isInteractive}
        doubleTapHoldZoom={isInteractive}
        touchRotate={false}
        touchPitch={false}
        compass={false}
        logo={false}
        attribution
        attributionPosition={{ bottom: bottomInset + spacing.sm, right: spacing.sm }}
        onPress={() => onAreaPress?.(null)}
        onDidFailLoadingMap={props.onMapError}
      >
        <Camera initialViewState={viewState} {...viewState} duration={0} {...ZOOM_RANGE} />
        <GeoJSONSource
          id={AREA_SOURCE_ID}
          data={areaJson}
          hitbox={AREA_HITBOX}
          onPress={(event) => {
            // The event would bubble to the map's handler, which clears the selection.
            event.stopPropagation();
            onAreaPress?.(readAreaId(event.nativeEvent.features));
          }}
        >
          <Layer {...createFillLayer(props)} beforeId={FIRST_OVERLAY_LAYER_ID} />
          {createOutlineLayers(props).map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
        <GeoJSONSource id={PIN_SOURCE_ID} data={createPinFeatures(props.pins)}>
          <Layer {...createPinLayer(props)} />
        </GeoJSONSource>
      </Map>
    </View>
  );
}
