import { formatShortDate, type CalendarDate } from '../../domain/calendar';
import { SectionHeading } from '../../ui/headings';

interface AsOfHeadingProps {
  title: string;
  asOf: CalendarDate | null;
  today: CalendarDate;
}

export function AsOfHeading({ title, asOf, today }: AsOfHeadingProps) {
  return <SectionHeading title={title} trailingText={asOf && `As of ${formatShortDate(asOf, today)}`} />;
}
