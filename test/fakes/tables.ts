export type ColumnType = 'floating_timestamp' | 'location' | 'multipolygon' | 'number' | 'text';

export interface TableDefinition {
  /** The portal's dataset id, which is also the DuckDB table name. */
  id: string;
  domain: string;
  columns: Record<string, ColumnType>;
}

/** The columns of each dataset that the fake portal serves. The contract tests compare them with the portal's schemas. */
export const TABLES = {
  violations: {
 id: 'wvxf-dwi5', domain: 'data.cityofnewyork.us', columns: {
violationid: 'number',
buildingid: 'number',
registrationid: 'number',
boroid: 'number',
block: 'number',
lot: 'number',
housenumber: 'text',
streetname: 'text',
zip: 'text',
apartment: 'text',
story: 'text',
class: 'text',
inspectiondate: 'floating_timestamp',
approveddate: 'floating_timestamp',
ordernumber: 'text',
novdescription: 'text',
novissueddate: 'floating_timestamp',
currentstatus: 'text',
currentstatusdate: 'floating_timestamp',
violationstatus: 'text',
rentimpairing: 'text',
bin: 'text',
bbl: 'text',
}},
  registrations: {
 id: 'tesw-yqqr', domain: 'data.cityofnewyork.us', columns: {
registrationid: 'number',
buildingid: 'number',
boroid: 'number',
housenumber: 'text',
streetname: 'text',
zip: 'text',
block: 'number',
lot: 'number',
bin: 'number',
lastregistrationdate: 'floating_timestamp',
registrationenddate: 'floating_timestamp',
}},
  registrationContacts: {
 id: 'feu5-w2e2', domain: 'data.cityofnewyork.us', columns: {
registrationcontactid: 'number',
registrationid: 'number',
type: 'text',
contactdescription: 'text',
corporationname: 'text',
firstname: 'text',
lastname: 'text',
businesshousenumber: 'text',
businessstreetname: 'text',
businesscity: 'text',
businessstate: 'text',
businesszip: 'text',
}},
  bedbugFilings: {
 id: 'wz6d-d3jb', domain: 'data.cityofnewyork.us', columns: {
building_id: 'text',
of_dwelling_units: 'number',
infested_dwelling_unit_count: 'number',
eradicated_unit_count: 'number',
re_infested_dwelling_unit: 'number',
filing_date: 'floating_timestamp',
filing_period_start_date: 'floating_timestamp',
filling_period_end_date: 'floating_timestamp',
bin: 'text',
bbl: 'text',
}},
  litigations: {
 id: '59kj-x8nc', domain: 'data.cityofnewyork.us', columns: {
litigationid: 'number',
buildingid: 'number',
zip: 'text',
casetype: 'text',
caseopendate: 'floating_timestamp',
casestatus: 'text',
casejudgement: 'text',
findingofharassment: 'text',
findingdate: 'text',
penalty: 'text',
respondent: 'text',
bin: 'text',
bbl: 'text',
}},
  evictions: {
 id: '6z8x-wfk4', domain: 'data.cityofnewyork.us', columns: {
executed_date: 'floating_timestamp',
residential_commercial_ind: 'text',
court_index_number: 'text',
docket_number: 'text',
borough: 'text',
eviction_address: 'text',
eviction_apt_num: 'text',
eviction_zip: 'text',
marshal_last_name: 'text',
bin: 'text',
bbl: 'text',
}},
  serviceRequests: {
 id: 'erm2-nwe9', domain: 'data.cityofnewyork.us', columns: {
unique_key: 'text',
created_date: 'floating_timestamp',
closed_date: 'floating_timestamp',
agency: 'text',
complaint_type: 'text',
descriptor: 'text',
incident_zip: 'text',
incident_address: 'text',
status: 'text',
resolution_description: 'text',
police_precinct: 'text',
bbl: 'text',
}},
  pluto: {
 id: '64uk-42ks', domain: 'data.cityofnewyork.us', columns: {
bbl: 'number',
borough: 'text',
address: 'text',
zipcode: 'number',
policeprct: 'number',
bldgclass: 'text',
ownername: 'text',
resarea: 'number',
numbldgs: 'number',
unitsres: 'number',
unitstotal: 'number',
yearbuilt: 'number',
latitude: 'number',
longitude: 'number',
firm07_flag: 'number',
pfirm15_flag: 'number',
version: 'text',
}},
  vacateOrders: {
 id: 'tb8q-a3ar', domain: 'data.cityofnewyork.us', columns: {
building_id: 'number',
vacate_order_number: 'number',
primary_vacate_reason: 'text',
vacate_type: 'text',
vacate_effective_date: 'floating_timestamp',
actual_rescind_date: 'floating_timestamp',
number_of_vacated_units: 'number',
bin: 'number',
bbl: 'number',
}},
  alternativeEnforcement: {
 id: 'hcir-3275', domain: 'data.cityofnewyork.us', columns: {
building_id: 'number',
aep_start_date: 'floating_timestamp',
current_status: 'text',
discharge_date: 'floating_timestamp',
bin: 'number',
bbl: 'number',
}},
  rodentInspections: {
 id: 'p937-wjvj', domain: 'data.cityofnewyork.us', columns: {
job_id: 'text',
inspection_date: 'floating_timestamp',
inspection_type: 'text',
result: 'text',
zip_code: 'text',
bbl: 'number',
}},
  currentComplaints: {
 id: '5uac-w243', domain: 'data.cityofnewyork.us', columns: {
rpt_dt: 'floating_timestamp',
addr_pct_cd: 'number',
law_cat_cd: 'text',
ky_cd: 'number',
latitude: 'number',
longitude: 'number',
}},
  historicComplaints: {
 id: 'qgea-i56i', domain: 'data.cityofnewyork.us', columns: {
rpt_dt: 'floating_timestamp',
addr_pct_cd: 'number',
law_cat_cd: 'text',
ky_cd: 'number',
latitude: 'number',
longitude: 'number',
}},
  crashes: {
 id: 'h9gi-nx95', domain: 'data.cityofnewyork.us', columns: {
collision_id: 'number',
crash_date: 'floating_timestamp',
location: 'location',
latitude: 'number',
longitude: 'number',
zip_code: 'text',
number_of_persons_injured: 'number',
number_of_persons_killed: 'number',
}},
  restaurantInspections: {
 id: '43nn-pn8j', domain: 'data.cityofnewyork.us', columns: {
camis: 'text',
dba: 'text',
boro: 'text',
building: 'text',
street: 'text',
zipcode: 'text',
cuisine_description: 'text',
inspection_date: 'floating_timestamp',
inspection_type: 'text',
action: 'text',
violation_code: 'text',
violation_description: 'text',
critical_flag: 'text',
score: 'number',
grade: 'text',
grade_date: 'floating_timestamp',
record_date: 'floating_timestamp',
latitude: 'number',
longitude: 'number',
bbl: 'text',
}},
  permits: {
 id: 'rbx6-tga4', domain: 'data.cityofnewyork.us', columns: {
bin: 'text',
bbl: 'number',
house_no: 'text',
street_name: 'text',
zip_code: 'text',
latitude: 'number',
longitude: 'number',
work_type: 'text',
permit_status: 'text',
issued_date: 'floating_timestamp',
expired_date: 'floating_timestamp',
job_description: 'text',
}},
  elementaryZones: {
 id: 'cmjf-yawu', domain: 'data.cityofnewyork.us', columns: {
the_geom: 'multipolygon',
dbn: 'text',
label: 'text',
remarks: 'text',
zoned_dist: 'text',
}},
  middleZones: {
 id: 't26j-jbq7', domain: 'data.cityofnewyork.us', columns: {
the_geom: 'multipolygon',
dbn: 'text',
label: 'text',
remarks: 'text',
zoned_dist: 'text',
}},
  highZones: {
 id: 'ruu9-egea', domain: 'data.cityofnewyork.us', columns: {
the_geom: 'multipolygon',
dbn: 'text',
label: 'text',
remarks: 'text',
zoned_dist: 'text',
sch_name: 'text',
}},
  schoolResults: {
 id: 'dnpx-dfnc', domain: 'data.cityofnewyork.us', columns: {
dbn: 'text',
school_name: 'text',
school_year: 'number',
report_type: 'text',
school_type: 'text',
metric_variable_name: 'text',
metric_value: 'number',
number_of_students: 'number',
}},
  schoolLocations: {
 id: 'wg9x-4ke6', domain: 'data.cityofnewyork.us', columns: {
system_code: 'text',
location_name: 'text',
location_category_description: 'text',
grades_final_text: 'text',
primary_address_line_1: 'text',
status_descriptions: 'text',
police_precinct: 'text',
latitude: 'text',
longitude: 'text',
}},
  subwayStations: {
 id: '39hk-dx4f', domain: 'data.ny.gov', columns: {
gtfs_stop_id: 'text',
complex_id: 'text',
stop_name: 'text',
daytime_routes: 'text',
gtfs_latitude: 'number',
gtfs_longitude: 'number',
ada: 'text',
ada_notes: 'text',
}},
  sandyInundation: {
 id: '5xsi-dfpx', domain: 'data.cityofnewyork.us', columns: {
the_geom: 'multipolygon',
id: 'number',
}},
  zipBoundaries: {
 id: 'pri4-ifjk', domain: 'data.cityofnewyork.us', columns: {
the_geom: 'multipolygon',
modzcta: 'text',
label: 'text',
zcta: 'text',
pop_est: 'number',
}},
  precinctBoundaries: {
 id: 'y76i-bdw7', domain: 'data.cityofnewyork.us', columns: {
the_geom: 'multipolygon',
precinct: 'number',
}},
} satisfies Record<string, TableDefinition>;

export type TableName = keyof typeof TABLES;
