import type { BoundingBox, Coordinates } from '../domain/coordinates';
import type { AreaShape } from '../domain/maps/geometry';

export interface MapCamera {
  bounds: BoundingBox;
  /** The space in points that controls cover, or that stays free around `bounds`. */
  padding: { top: number; right: number; bottom: number; left: number };
}

/** A map of colored areas over a gray basemap. It fills its parent. */
export interface AreaMapProps {
  accessibilityLabel: string;
  scheme: 'light' | 'dark';
  /** Keep the identity stable: a new array sends all geometry to the renderer again. */
  shapes: readonly AreaShape[];
  /** An area without an entry has the no-data color. */
  colorsByAreaId: Readonly<Record<string, string>>;
  /** Lower it where the streets under an area matter, as in a school zone. */
  fillOpacity?: number;
  /** This area has a heavy outline. */
  selectedAreaId?: string | null;
  pins?: readonly Coordinates[];
  /** The map moves only when a value changes, so a render keeps the user's pan and zoom. */
  camera: MapCamera;
  /** False turns off presses, pan and zoom, for a map inside a scroll view. */
  isInteractive: boolean;
  /** The height of whatever covers the map's bottom edge. The attribution stays above it. */
  bottomInset?: number;
  /** `areaId` is null for a press outside every area. */
  onAreaPress?(areaId: string | null): void;
  /** The basemap failed, and the areas still draw. Change the component's `key` to retry. */
  onTileError?(): void;
  /** Nothing can be drawn. Change the component's `key` to retry. */
  onMapError?(): void;
}
