/** The eight sections of a report, in order. Written out, so that it does not come from the code under test. */
export const EXPECTED_SECTION_TITLES = {
  housing: 'Housing',
  owner: 'Owner',
  court: 'Court & Evictions',
  serviceRequests: 'Service Requests',
  crime: 'Crime & Crashes',
  flood: 'Flood',
  schools: 'Schools',
  nearby: 'Nearby',
};
