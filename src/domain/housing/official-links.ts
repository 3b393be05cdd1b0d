import { splitBbl, type Bbl, type Bin } from '../bbl';
import type { ReportLink } from '../report/report-model';

const HPD_ONLINE_URL = 'https://hpdonline.nyc.gov/hpdonline/building';
const BUILDINGS_PROFILE_URL = 'https://a810-bisweb.nyc.gov/bisweb/PropertyProfileOverviewServlet';

export const SERVICE_REQUEST_STATUS_URL = 'https://portal.311.nyc.gov/check-status/';

export function getHpdLotUrl(bbl: Bbl): string {
  const { boroughCode, block, lot } = splitBbl(bbl);
  return `${HPD_ONLINE_URL}/search-results?boroId=${boroughCode}&block=${block}&lot=${lot}`;
}

export function createHpdLotLink({ bbl }: { bbl: Bbl }): ReportLink {
  return { label: 'See this lot on HPD Online', href: getHpdLotUrl(bbl) };
}

/** `buildingId` is HPD's own id, not a BIN. */
export function getHpdViolationsUrl(buildingId: string): string {
  return `${HPD_ONLINE_URL}/${encodeURIComponent(buildingId)}/violations`;
}

export function getBuildingsProfileUrl(bin: Bin): string {
  return `${BUILDINGS_PROFILE_URL}?bin=${bin}`;
}

export function listOfficialLinks(bbl: Bbl, bin: Bin | null): ReportLink[] {
  const { boroughCode, block, lot } = splitBbl(bbl);
  return [
    { label: 'Violations on HPD Online', href: getHpdLotUrl(bbl) },
    {
      label: 'Permits at the Department of Buildings',
      href:
        bin === null
          ? `${BUILDINGS_PROFILE_URL}?boro=${boroughCode}&block=${block}&lot=${lot}`
          : getBuildingsProfileUrl(bin),
    },
    {
      label: 'Deeds and mortgages on ACRIS',
      href: `https://a836-acris.nyc.gov/bblsearch/bblsearch.asp?borough=${boroughCode}&block=${block}&lot=${lot}`,
    },
    { label: 'Report a problem to 311', href: 'https://portal.311.nyc.gov/' },
  ];
}
