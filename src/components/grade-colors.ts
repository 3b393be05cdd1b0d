import type { RestaurantGrade } from '../domain/restaurants/restaurant';
import type { ColorToken } from '../ui/theme';

export const GRADE_COLORS: Record<RestaurantGrade, ColorToken> = {
  A: 'gradeA',
  B: 'gradeB',
  C: 'gradeC',
  pending: 'secondary',
  ungraded: 'secondary',
  uninspected: 'secondary',
};
