import { router, useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRankedListPath } from '../../domain/links';
import { LAYER_DEFINITIONS } from '../../domain/maps/layer-definitions';
import { findMapArea } from '../../domain/maps/map-areas';
import { useTextParameters } from '../../hooks/use-text-parameters';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { MAP_COLORS } from '../../ui/map-colors';
import { spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { createThemedStyles, useTheme } from '../../ui/use-theme';
import type { LayerModel } from '../../use-cases/area-statistics/layer-model';
import { AreaDetails } from './area-details';
import { LayerStatus } from './layer-status';
import { LayerSummary } from './layer-summary';
import { MapControls } from './map-controls';
import { findMapFocus } from './map-focus';
import { MapLegend } from './map-legend';
import { MapNotice, type RenderFailure } from './map-notice';
import { MapPanel } from './map-panel';
import { NO_SELECTION, parseMapParameters } from './map-parameters';
import { describeMap, getLayerTitle } from './map-texts';
import { useLayer } from './use-layer';
import { useMapShapes } from './use-map-shapes';

// The camera's padding is fixed, so that the map stays still while the panel changes height.
const CONTROLS_HEIGHT = 104;
const COMPACT_LEGEND_HEIGHT = 44;
const MAX_COMPACT_WINDOW_HEIGHT = 700;
const LOADING_FILL_OPACITY = 0.35;
const SUMMARY_PANEL_HEIGHT = 150;
const AREA_PANEL_WINDOW_FRACTION = 0.33;
const LARGE_TEXT_PANEL_WINDOW_FRACTION = 0.43;

function estimatePanelHeight(windowHeight: number, isLargeText: boolean, hasFocus: boolean): number {
  if (isLargeText) return Math.round(windowHeight * LARGE_TEXT_PANEL_WINDOW_FRACTION);
  return hasFocus ? Math.round(windowHeight * AREA_PANEL_WINDOW_FRACTION) : SUMMARY_PANEL_HEIGHT;
}

function mapColorsByAreaId(model: LayerModel, ramp: readonly string[]): Record<string, string> {
  if (model.status !== 'ready') return {};
  return Object.fromEntries(
    model.ranking.statistics.flatMap(({ area, rank }) => {
      const color = rank.status === 'ranked' ? ramp[rank.classIndex] : undefined;
      return color ? [[area.id, color]] : [];
    }),
  );
}

export function MapScreen() {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { AreaMap } = useServices();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { layer, geography, area, pin, pinLabel, selection } = parseMapParameters({
    ...useLocalSearchParams(),
    ...useTextParameters('pinLabel'),
  });
  const choice = { layer, geography };
  const { model, ramp, retry: retryLayer } = useLayer(choice);
  const { shapes, status: shapeStatus, retry: retryShapes } = useMapShapes(geography);
  const [renderFailure, setRenderFailure] = useState<RenderFailure | null>(null);
  const [renderAttempt, setRenderAttempt] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  const linkedAreaId = area === null ? null : (findMapArea(geography, area)?.id ?? null);
  const { lat, lon } = pin ?? {};
  const focus = useMemo(
    () => findMapFocus(shapes, linkedAreaId, lat && lon ? { lat, lon } : null),
    [shapes, linkedAreaId, lat, lon],
  );
  const selectedArea = findMapArea(geography, selection ?? focus.areaId ?? NO_SELECTION);
  const isCompact = windowHeight <= MAX_COMPACT_WINDOW_HEIGHT;
  // On a short screen, a legend under the pin's banner would cover the pin.
  const hasLegendSpace = !isCompact || pin === null;
  const hasMap = shapeStatus === 'ready' && renderFailure !== 'map';

  function selectArea(areaId: string | null) {
    router.setParams({ selection: areaId ?? NO_SELECTION });
  }

  function retryAll() {
    retryLayer();
    retryShapes();
    if (renderFailure === null) return;
    setRenderFailure(null);
    setRenderAttempt(renderAttempt + 1);
  }

  const layerStatus = model.status !== 'ready' && (
    <LayerStatus {...choice} status={model.status} onRetry={retryAll} />
  );

  return (
    <View style={styles.screen}>
      <AreaMap
        key={renderAttempt}
        accessibilityLabel={describeMap(choice)}
        scheme={scheme}
        shapes={shapes}
        colorsByAreaId={mapColorsByAreaId(model, ramp)}
        fillOpacity={model.status === 'ready' ? 1 : LOADING_FILL_OPACITY}
        selectedAreaId={selectedArea?.id ?? null}
        pins={pin ? [pin] : []}
        camera={{
          bounds: focus.bounds,
          padding: {
            top: insets.top + CONTROLS_HEIGHT + (isCompact ? COMPACT_LEGEND_HEIGHT : 0),
            right: spacing.sm,
            bottom: estimatePanelHeight(windowHeight, isLargeText, linkedAreaId !== null || pin !== null),
            left: spacing.sm,
          },
        }}
        isInteractive
        bottomInset={panelHeight}
        onAreaPress={selectArea}
        onTileError={() => setRenderFailure((failure) => failure ?? 'tiles')}
        onMapError={() => setRenderFailure('map')}
      />
      <View style={[styles.overlay, { paddingTop: insets.top + spacing.sm }]}>
        <MapControls
          {...choice}
          onSelectLayer={(value) => router.setParams({ layer: value })}
          onSelectGeography={(value) =>
            value !== geography && router.setParams({ geography: value, area: '', selection: '' })
          }
          onOpenList={() => router.push(getRankedListPath(layer, geography))}
        />
        <View style={styles.notices}>
          <MapNotice
            model={model}
            shapeStatus={shapeStatus}
            renderFailure={renderFailure}
            onRetry={retryAll}
          />
          {pin && (
            <Banner
              icon={MapPin}
              message={pinLabel ?? 'Marked location'}
              action={{ label: 'Clear', onPress: () => router.setParams({ pin: '', pinLabel: '' }) }}
              style={styles.banner}
            />
          )}
          {hasMap && hasLegendSpace && model.status === 'ready' && (
            <MapLegend
              title={getLayerTitle(choice)}
              isCompact={isCompact}
              ranking={model.ranking}
              measure={LAYER_DEFINITIONS[layer].measure}
              ramp={ramp}
            />
          )}
        </View>
      </View>
      <MapPanel onHeightChange={setPanelHeight}>
        {selectedArea ? (
          <AreaDetails
            {...choice}
            area={selectedArea}
            model={model}
            layerStatus={layerStatus}
            onClose={() => selectArea(null)}
          />
        ) : model.status === 'ready' ? (
          <LayerSummary {...choice} model={model} hasMap={hasMap} />
        ) : (
          layerStatus
        )}
      </MapPanel>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  screen: { flex: 1, backgroundColor: MAP_COLORS[scheme].land },
  overlay: { gap: spacing.xs, pointerEvents: 'box-none' },
  notices: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  banner: { backgroundColor: colors.card },
}));
