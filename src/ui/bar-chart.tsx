import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Text } from './text';
import { spacing, TONE_COLORS, type Tone } from './theme';
import { useTheme } from './use-theme';

const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 2;
const MAX_WIDE_BAR_COUNT = 6;

export interface Bar {
  label: string;
  value: number;
  /** The text above the bar. Defaults to the value. */
  valueText?: string;
  /** Highlights the bar. Without a tone it is gray. */
  tone?: Tone;
  /** The period is still running, so the bar is hatched. */
  isIncomplete?: boolean;
}

interface BarChartProps {
  /** The text equivalent that a screen reader reads instead of the bars. */
  label: string;
  bars: readonly Bar[];
}

/** Vertical bars from zero. */
export function BarChart({ label, bars }: BarChartProps) {
  const { colors } = useTheme();
  const maxValue = Math.max(0, ...bars.map((bar) => bar.value)) || 1;
  const isDense = bars.length > MAX_WIDE_BAR_COUNT;
  return (
    <View accessible role="img" aria-label={label} style={[styles.chart, isDense && styles.denseChart]}>
      {bars.map(({ label: barLabel, value, valueText, tone, isIncomplete }, index) => {
        const color = colors[tone ? TONE_COLORS[tone].foreground : 'chartMark'];
        const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);
        const isHatched = isIncomplete && value > 0;
        return (
          <View key={index} style={styles.column}>
            <Text variant={isDense ? 'microStrong' : 'captionStrong'} {...chartTextProps}>
              {valueText ?? value}
            </Text>
            <View style={[styles.bar, { height }, !isHatched && { backgroundColor: color }]}>
              {isHatched && <Hatching color={color} height={height} />}
            </View>
            <Text variant="micro" {...chartTextProps}>
              {barLabel}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function Hatching({ color, height }: { color: string; height: number }) {
  const patternId = `hatching${useId().replace(/\W/g, '')}`;
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <Pattern id={patternId} width={6} height={6} patternUnits="userSpaceOnUse">
          <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={color} strokeWidth={1.6} />
        </Pattern>
      </Defs>
      <Rect width="100%" height={height} fill={`url(#${patternId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  denseChart: { gap: 3 },
  column: { flex: 1, gap: spacing.xxs },
  bar: { borderTopLeftRadius: 4, borderTopRightRadius: 4, overflow: 'hidden' },
  text: { textAlign: 'center' },
});

const chartTextProps = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
  style: styles.text,
};
