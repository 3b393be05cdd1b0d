import type { ReportRow, Standout } from '../../domain/report/report-model';
import type { Tone } from '../../ui/theme';
import { getStandoutTone } from '../report/standout-tone';

/** Only a standout colors its track. A class C count and a flood zone also color their value, as on screen. */
export function getFigureTones(
  { kind, metric }: Extract<ReportRow, { kind: 'metric' | 'status' }>,
  standouts: readonly Standout[],
): { trackTone: Tone; valueTone: Tone } {
  const standout = standouts.find(({ metricKey }) => metricKey === metric.key);
  const trackTone = standout ? getStandoutTone(standout) : 'neutral';
  if (metric.value > 0 && metric.isHazard) return { trackTone, valueTone: 'hazard' };
  const isUnfavorableStatus = kind === 'status' && metric.value > 0 && metric.direction === 'higherWorse';
  return { trackTone, valueTone: isUnfavorableStatus ? 'worse' : trackTone };
}
