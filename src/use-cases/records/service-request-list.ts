import { fetchServiceRequests } from '../../api/datasets/service-requests';
import { formatDate, formatMonth } from '../../domain/calendar';
import { formatQuantity, joinDetails } from '../../domain/format';
import { SERVICE_REQUEST_STATUS_URL } from '../../domain/housing/official-links';
import { getPastYear } from '../../domain/housing/periods';
import {
  formatRequestDescriptor,
  formatRequestType,
  type ServiceRequest,
} from '../../domain/housing/service-requests';
import { formatSentenceCase } from '../../domain/text/text-case';
import { createRequestSummaryResource } from '../report/service-requests/request-summary-resource';
import { readPagedList } from './paged-list';
import { createDetails, type RecordEntry, type RecordListDefinition } from './record-list';

const AGENCY_NAMES = new Map([
  ['HPD', 'Housing Preservation and Development'],
  ['NYPD', 'Police Department'],
  ['DOB', 'Department of Buildings'],
  ['DSNY', 'Department of Sanitation'],
  ['DEP', 'Department of Environmental Protection'],
  ['DOT', 'Department of Transportation'],
  ['DOHMH', 'Health Department'],
  ['DPR', 'Parks Department'],
]);

function createEntry({
  id,
  createdOn,
  type,
  descriptor,
  status,
  agency,
  resolution,
}: ServiceRequest): RecordEntry {
  const descriptorText = formatRequestDescriptor(descriptor);
  const statusText = status === null ? null : formatSentenceCase(status);
  const isActive = statusText !== null && statusText !== 'Closed' && statusText !== 'Unspecified';
  return {
    id,
    title: formatRequestType(type),
    subtitle: joinDetails(formatDate(createdOn), descriptorText),
    groupLabel: formatMonth(createdOn),
    badge: isActive ? { label: statusText, isHazard: false } : undefined,
    destination: createDetails(
      {
        Filed: formatDate(createdOn),
        'Filed as': joinDetails(type, descriptor) || null,
        Status: statusText,
        'Handled by': AGENCY_NAMES.get(agency ?? '') ?? agency,
        'The city’s response': resolution,
      },
      // The dataset's key is not the confirmation number that 311's own site looks up.
      null,
    ),
  };
}

export const SERVICE_REQUEST_LIST: RecordListDefinition = {
  title: 'Service requests',
  emptyMessage: 'No one filed a 311 request at this tax lot in the past year.',
  footnote:
    'Anyone can file a request, and street matters such as parking are included. “Closed” means that the agency finished with it, not always that the problem was fixed.',
  getOfficialLink: () => ({ label: 'Look up requests at NYC 311', href: SERVICE_REQUEST_STATUS_URL }),
  readList({ bbl }, read, pageCount) {
    const summary = read(createRequestSummaryResource(bbl));
    return readPagedList(read, {
      key: `service-requests:${bbl}`,
      source: 'serviceRequests',
      pageCount,
      summary:
        summary.status === 'ready'
          ? `${formatQuantity(summary.data.requestCount, 'request')} in the past year`
          : null,
      fetchPage: async ({ portal, today }, page) =>
        (await fetchServiceRequests(portal, bbl, getPastYear(today), page)).map(createEntry),
    });
  },
};
