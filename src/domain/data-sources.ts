/** Every source that the app reads, with the name and publisher shown to users. */
export const DATA_SOURCES = {
  violations: { name: 'Housing code violations', publisher: 'Housing Preservation and Development' },
  registrations: { name: 'Building registrations', publisher: 'Housing Preservation and Development' },
  registrationContacts: { name: 'Registration contacts', publisher: 'Housing Preservation and Development' },
  bedbugFilings: { name: 'Owners’ bedbug filings', publisher: 'Housing Preservation and Development' },
  litigations: { name: 'Housing court cases', publisher: 'Housing Preservation and Development' },
  vacateOrders: { name: 'Vacate orders', publisher: 'Housing Preservation and Development' },
  alternativeEnforcement: {
    name: 'Alternative Enforcement Program',
    publisher: 'Housing Preservation and Development',
  },
  evictions: { name: 'Evictions', publisher: 'Department of Investigation' },
  serviceRequests: { name: '311 service requests', publisher: 'NYC 311' },
  pluto: { name: 'Tax lots (PLUTO)', publisher: 'Department of City Planning' },
  rodentInspections: { name: 'Rat inspections', publisher: 'Health Department' },
  currentComplaints: { name: 'Crime complaints, current year', publisher: 'Police Department' },
  historicComplaints: { name: 'Crime complaints, earlier years', publisher: 'Police Department' },
  crashes: { name: 'Traffic crashes', publisher: 'Police Department' },
  restaurantInspections: { name: 'Restaurant inspections', publisher: 'Health Department' },
  permits: { name: 'Shed and construction permits', publisher: 'Department of Buildings' },
  elementaryZones: { name: 'Elementary school zones', publisher: 'Department of Education' },
  middleZones: { name: 'Middle school zones', publisher: 'Department of Education' },
  highZones: { name: 'High school zones', publisher: 'Department of Education' },
  schoolResults: { name: 'School results', publisher: 'Department of Education' },
  schoolLocations: { name: 'School locations', publisher: 'Department of Education' },
  subwayStations: { name: 'Subway stations', publisher: 'Metropolitan Transportation Authority' },
  sandyInundation: { name: 'Hurricane Sandy flood area', publisher: 'City of New York' },
  rainfallFlood: { name: 'Stormwater flood maps', publisher: 'Department of Environmental Protection' },
  zipBoundaries: { name: 'ZIP area boundaries', publisher: 'Health Department' },
  precinctBoundaries: { name: 'Police precinct boundaries', publisher: 'Department of City Planning' },
} satisfies Record<string, { name: string; publisher: string }>;

export type DataSourceKey = keyof typeof DATA_SOURCES;

export const DATA_CAVEAT =
  'City data can be late or incomplete. This app is not affiliated with the City of New York.';
