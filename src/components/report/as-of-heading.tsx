import type { CalendarDate } from '../../domain/calendar';
import { describeAsOf } from '../../domain/report/report-text';
import { SectionHeading } from '../../ui/headings';

interface AsOfHeadingProps {
  title: string;
  asOf: CalendarDate | null;
  today: CalendarDate;
}

export function AsOfHeading({ title, asOf, today }: AsOfHeadingProps) {
  return <SectionHeading title={title} trailingText={asOf && describeAsOf(asOf, today)} />;
}
