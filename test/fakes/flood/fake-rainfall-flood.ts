import { createProximityTest, type Area, type ProximityTest } from '../polygons';
import { createJsonResponse, type ServiceResponse } from '../service-response';

export type RainfallScenario = 'moderate' | 'extreme';

export interface FakeRainfallFlood {
  /** `category` is the layer's `Flooding_C`: 1 nuisance, 2 deep, 3 future high tide. */
  addFlood(scenario: RainfallScenario, category: number, area: Area): void;
  handleQuery(serviceName: string, parameters: URLSearchParams): ServiceResponse;
}

const SCENARIOS_BY_SERVICE_NAME = new Map<string, RainfallScenario>([
  ['Moderate_Flood_Map_Current_Sea_Levels', 'moderate'],
  ['NYC_Stormwater_Flood_Map___Extreme_Flood_with_2080_Sea_Level_Rise', 'extreme'],
]);

/** The only supported query. Without `inSR`, the real layers read the point as Web Mercator meters. */
const REQUIRED_PARAMETERS = {
  f: 'json',
  geometryType: 'esriGeometryPoint',
  inSR: '4326',
  returnGeometry: 'false',
};

const CATEGORY_FIELD = { name: 'Flooding_C', type: 'esriFieldTypeInteger', alias: 'Flooding_Category' };

/** ArcGIS reports an error in the body of a response with status 200. */
export function createArcGisErrorResponse(detail: string): ServiceResponse {
  return createJsonResponse(200, {
    error: { code: 400, message: 'Cannot perform query. Invalid query parameters.', details: [detail] },
  });
}

function findInvalidParameter(parameters: URLSearchParams): string | undefined {
  if (!/^-?[\d.]+,-?[\d.]+$/.test(parameters.get('geometry') ?? '')) return 'geometry';
  if (!['Flooding_C', '*'].includes(parameters.get('outFields') ?? '')) return 'outFields';
  if (parameters.has('distance') && parameters.get('units') !== 'esriSRUnit_Meter') return 'units';
  return Object.entries(REQUIRED_PARAMETERS).find(([name, value]) => parameters.get(name) !== value)?.[0];
}

/** Serves point queries of the city's two stormwater layers on ArcGIS. */
export function createFakeRainfallFlood(): FakeRainfallFlood {
  const floods: { scenario: RainfallScenario; category: number; isNear: ProximityTest }[] = [];

  return {
    addFlood(scenario, category, area) {
      floods.push({ scenario, category, isNear: createProximityTest(area) });
    },
    handleQuery(serviceName, parameters) {
      const scenario = SCENARIOS_BY_SERVICE_NAME.get(serviceName);
      if (!scenario) return createArcGisErrorResponse('Invalid URL');
      const invalidParameter = findInvalidParameter(parameters);
      if (invalidParameter) return createArcGisErrorResponse(`'${invalidParameter}' parameter is invalid`);

      const [lon = 0, lat = 0] = (parameters.get('geometry') ?? '').split(',').map(Number);
      const distanceMeters = Number(parameters.get('distance'));
      const categories = floods
        .filter((flood) => flood.scenario === scenario && flood.isNear({ lat, lon }, distanceMeters))
        .map((flood) => flood.category);
      // Each category of a layer is one citywide feature.
      const features = [...new Set(categories)]
        .sort()
        .map((category) => ({ attributes: { Flooding_C: category } }));
      return createJsonResponse(200, {
        objectIdFieldName: 'FID',
        ...(features.length > 0 && { geometryType: 'esriGeometryPolygon', fields: [CATEGORY_FIELD] }),
        features,
      });
    },
  };
}
