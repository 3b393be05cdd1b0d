import { View } from 'react-native';
import { radii, TONE_COLORS, type Tone } from './theme';
import { createThemedStyles, useTheme } from './use-theme';

const TRACK_HEIGHT = 6;
const DOT_SIZE = 16;

interface PercentileTrackProps {
  /** From 0 to 100. Null draws the bare track, which reserves the space of a rank that is still loading. */
  percentile: number | null;
  tone?: Tone;
}

/** A dot on a 0–100 track with a tick at the median. Decorative: a sentence beside it states the rank. */
export function PercentileTrack({ percentile, tone = 'neutral' }: PercentileTrackProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[TONE_COLORS[tone].foreground];
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track}>
        {percentile !== null && <View style={[styles.bar, { width: `${percentile}%`, backgroundColor }]} />}
      </View>
      {percentile !== null && (
        <>
          <View style={styles.medianTick} />
          <View style={styles.dotRange}>
            <View style={[styles.dot, { left: `${percentile}%`, backgroundColor }]} />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { height: DOT_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.fill, overflow: 'hidden' },
  bar: { height: TRACK_HEIGHT, opacity: 0.32 },
  medianTick: {
    position: 'absolute',
    left: '50%',
    top: 2,
    bottom: 2,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.chartMark,
  },
  // Inset by the dot's inner radius, so that the dot stays on the track at 0 and at 100.
  dotRange: { position: 'absolute', top: 0, bottom: 0, left: 5, right: 5 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.card,
  },
}));
