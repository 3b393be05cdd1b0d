import type { CalendarDate } from '../calendar';

const MAX_SUBJECT_LENGTH = 80;

interface FileNameParts {
  /** An address or a landlord's name. */
  subject: string;
  contentName: 'report' | 'summary' | 'buildings';
  date: CalendarDate;
  extension: string;
}

/** Returns "120-Alder-Street-report-2027-01-11.pdf". The stem has only ASCII letters, digits and hyphens. */
export function createFileName({ subject, contentName, date, extension }: FileNameParts): string {
  const words = subject
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .slice(0, MAX_SUBJECT_LENGTH)
    .match(/[a-z\d]+/gi);
  return `${[...(words ?? []), contentName, date].join('-')}.${extension}`;
}
