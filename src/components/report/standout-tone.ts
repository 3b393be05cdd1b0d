import type { Standout } from '../../domain/report/report-model';
import type { Tone } from '../../ui/theme';

export function getStandoutTone({ isHazard, polarity }: Standout): Tone {
  if (isHazard) return 'hazard';
  return polarity === 'good' ? 'better' : 'worse';
}
