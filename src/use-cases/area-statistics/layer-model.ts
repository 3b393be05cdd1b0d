import type { CalendarDate } from '../../domain/calendar';
import { describeCrimePeriod } from '../../domain/surroundings/crime';
import type { DataSourceKey } from '../../domain/data-sources';
import { rankAreas, type AreaRanking } from '../../domain/maps/area-ranking';
import { LAYER_DEFINITIONS } from '../../domain/maps/layer-definitions';
import type { Geography, MapLayer } from '../../domain/maps/map-layers';
import type { Failure, UnavailableStatus } from '../../domain/report/report-model';
import { VIOLATION_BASELINES } from '../../domain/housing/violation-baselines';
import { PRECINCT_CRIME_RESOURCE } from '../citywide/precinct-crime';
import { getAsOf, type ReadResource, type Resource } from '../resources/resource';
import {
  selectFloodShare,
  selectGradeAShare,
  selectPerResident,
  selectPrecinctFelonies,
  selectSchoolShare,
  selectViolations,
  type GetFigure,
} from './area-figures';
import {
  createAreaGradesResource,
  createAreaRequestsResource,
  createAreaSchoolsResource,
  ZIP_CRIME_RESOURCE,
} from './area-resources';

export interface ReadyLayer {
  status: 'ready';
  ranking: AreaRanking;
  asOf: CalendarDate;
  /** The period that the figures cover, where it does not end at `asOf`. */
  periodText: string | null;
  isEstimate: boolean;
  /** Why the latest refresh failed. The figures are then the last good copy. */
  refreshFailure: Failure | null;
  unreadableRowCount: number;
}

export type LayerModel = ReadyLayer | { status: UnavailableStatus };

interface LayerContent {
  getFigure: GetFigure;
  periodText?: string;
  isEstimate?: boolean;
}

/** Ranks every area of `geography` in `layer`. It reads boundaries only where records must be located. */
export function buildLayerModel(layer: MapLayer, geography: Geography, read: ReadResource): LayerModel {
  function createBundledLayer({ getFigure, periodText, isEstimate = false }: LayerContent): ReadyLayer {
    return {
      status: 'ready',
      ranking: rankAreas(geography, LAYER_DEFINITIONS[layer].measure, getFigure),
      asOf: VIOLATION_BASELINES.asOf,
      periodText: periodText ?? null,
      isEstimate,
      refreshFailure: null,
      unreadableRowCount: 0,
    };
  }

  function readLayer<Data>(
    resource: Resource<Data>,
    source: DataSourceKey,
    getContent: (data: Data) => LayerContent,
  ): LayerModel {
    const state = read(resource);
    if (state.status !== 'ready') return { status: state.status };
    const { refreshFailure, unreadableRowCount } = state;
    const asOf = getAsOf(state, source);
    return { ...createBundledLayer(getContent(state.data)), asOf, refreshFailure, unreadableRowCount };
  }

  switch (layer) {
    case 'violations':
      return createBundledLayer({ getFigure: selectViolations(geography, 'openViolations') });
    case 'flood':
      return createBundledLayer({
        getFigure: selectFloodShare(geography, 'anyHazard'),
        periodText: 'Rain, FEMA 2015 and Sandy maps',
      });
    case 'requests':
      return readLayer(createAreaRequestsResource(geography), 'serviceRequests', (requests) => ({
        getFigure: selectPerResident(requests.all),
      }));
    case 'restaurants':
      return readLayer(createAreaGradesResource(geography), 'restaurantInspections', (grades) => ({
        getFigure: selectGradeAShare(grades),
      }));
    case 'schools':
      return readLayer(createAreaSchoolsResource(geography), 'schoolResults', (schools) => ({
        getFigure: selectSchoolShare(schools, 'tests'),
        periodText: `${schools.schoolYear} school year`,
      }));
    case 'crime':
      return geography === 'zip'
        ? readLayer(ZIP_CRIME_RESOURCE, 'currentComplaints', ({ period, majorFelonyCounts }) => ({
            getFigure: selectPerResident(majorFelonyCounts),
            periodText: describeCrimePeriod(period),
            isEstimate: true,
          }))
        : readLayer(PRECINCT_CRIME_RESOURCE, 'currentComplaints', ({ period, precincts }) => ({
            getFigure: selectPrecinctFelonies(precincts),
            periodText: describeCrimePeriod(period),
          }));
  }
}
