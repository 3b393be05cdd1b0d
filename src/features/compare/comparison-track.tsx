import { extent } from 'd3-array';
import { View } from 'react-native';

import { SIDES, type Pair } from '../../domain/compare/pair';
import { radii } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';
import { SideMarker } from './side-marker';

const TRACK_HEIGHT = 6;
const MARKER_SIZE = 14;
const CONTAINER_HEIGHT = 24;
/** Closer markers would cover each other on a narrow phone, so they move above and below the track. */
const MIN_INLINE_GAP = 6;

/** Both percentiles on one 0–100 track, with the gap between them filled. Decorative: the row states the ranks. */
export function ComparisonTrack({ percentiles }: { percentiles: Pair<number | null> }) {
  const styles = useStyles();
  const [low, high] = extent(percentiles, (percentile) => percentile);
  const isOverlapping = low !== undefined && !percentiles.includes(null) && high - low < MIN_INLINE_GAP;
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track} />
      {low !== undefined && (
        <View style={styles.markerRange}>
          <View style={[styles.gap, { left: `${low}%`, width: `${high - low}%` }]} />
          <View style={styles.medianTick} />
          {SIDES.map((side) => {
            const percentile = percentiles[side];
            if (percentile === null) return null;
            const translateY = isOverlapping ? (side - 0.5) * (MARKER_SIZE - 2) : 0;
            return (
              <View
                key={side}
                style={[styles.marker, { left: `${percentile}%`, transform: [{ translateY }] }]}
              >
                <SideMarker side={side} size={MARKER_SIZE} />
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { height: CONTAINER_HEIGHT, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.fill },
  // Inset by a marker's radius, so that a marker stays on the track at 0 and at 100.
  markerRange: { position: 'absolute', top: 0, bottom: 0, left: MARKER_SIZE / 2, right: MARKER_SIZE / 2 },
  gap: {
    position: 'absolute',
    top: (CONTAINER_HEIGHT - TRACK_HEIGHT) / 2,
    height: TRACK_HEIGHT,
    backgroundColor: colors.text,
    opacity: 0.32,
  },
  medianTick: {
    position: 'absolute',
    left: '50%',
    top: 6,
    bottom: 6,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.chartMark,
  },
  marker: { position: 'absolute', top: (CONTAINER_HEIGHT - MARKER_SIZE) / 2, marginLeft: -MARKER_SIZE / 2 },
}));
