import { View } from 'react-native';
import { radii } from './theme';
import { createThemedStyles } from './use-theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** For a bar that lies over the edge of other content. */
  isThin?: boolean;
}

export function ProgressBar({ label, progress, isThin = false }: ProgressBarProps) {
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
      style={[styles.track, isThin && styles.thinTrack]}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.fill, overflow: 'hidden' },
  thinTrack: { height: 3 },
  bar: { height: '100%', minWidth: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
