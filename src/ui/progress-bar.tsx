import { View } from 'react-native';
import { radii } from './theme';
import { createThemedStyles } from './use-theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** A thin line that spans the screen, like a browser's. */
  isFullBleed?: boolean;
}

export function ProgressBar({ label, progress, isFullBleed = false }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isFullBleed && styles.fullBleedTrack]}
    >
      <View style={[styles.bar, isFullBleed && styles.fullBleedBar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.fill, overflow: 'hidden' },
  fullBleedTrack: { height: 3, borderRadius: 0 },
  fullBleedBar: { borderRadius: 0, backgroundColor: colors.link },
  bar: { height: '100%', minWidth: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
