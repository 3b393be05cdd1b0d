import { toCalendarDate, type CalendarDate } from '../domain/calendar';
import { useServices } from '../services/services-context';

export function useToday(): CalendarDate {
  return toCalendarDate(useServices().clock.getTime());
}
