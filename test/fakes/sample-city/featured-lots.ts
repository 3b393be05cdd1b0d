export interface FeaturedLot {
  /** "<house number> <street>, <borough>". */
  address: string;
  bbl: string;
  bin: string;
  description: string;
}

/** Lots with the same address and ids at every seed and scale. No real lot has a block number this high. */
export const FEATURED_LOTS = {
  troubled: {
    address: '120 Alder Street, Brooklyn',
    bbl: '3200010001',
    bin: '3700010',
    description: '12 homes with 38 open violations, heat complaints and court cases',
  },
  sameAddress: {
    address: '120 Alder Street, Bronx',
    bbl: '2200020001',
    bin: '2700020',
    description: 'The same address in another borough',
  },
  clean: {
    address: '45 Quillwort Place, Brooklyn',
    bbl: '3200030001',
    bin: '3700030',
    description: '32 homes with no violations, requests or court cases',
  },
  ordinaryHouse: {
    address: '18 Pipit Lane, Staten Island',
    bbl: '5200040001',
    bin: '5700040',
    description: 'An ordinary one-family house',
  },
  ordinarySmall: {
    address: '231 Tanager Street, Brooklyn',
    bbl: '3200050001',
    bin: '3700050',
    description: 'An ordinary building with 4 homes',
  },
  ordinaryMedium: {
    address: '64 Plover Street, Manhattan',
    bbl: '1200060001',
    bin: '1700060',
    description: 'An ordinary building with 10 homes',
  },
  ordinaryLarge: {
    address: '41-20 Kestrel Avenue, Queens',
    bbl: '4200070001',
    bin: '4700070',
    description: 'An ordinary building with 36 homes',
  },
  ordinaryTower: {
    address: '300 Merganser Avenue, Manhattan',
    bbl: '1200080001',
    bin: '1700080',
    description: 'An ordinary building with 140 homes',
  },
  twoFamily: {
    address: '88-14 Bobolink Road, Queens',
    bbl: '4200090001',
    bin: '4700090',
    description: 'A two-family house that need not register',
  },
  publicHousing: {
    address: '500 Sandpiper Avenue, Bronx',
    bbl: '2200100001',
    bin: '2700100',
    description: 'Public housing with four buildings on one lot',
  },
  vacated: {
    address: '34-12 Juniper Court, Queens',
    bbl: '4200110001',
    bin: '4700110',
    description: '4 homes under a vacate order',
  },
  harassment: {
    address: '77 Grackle Street, Bronx',
    bbl: '2200120001',
    bin: '2700120',
    description: 'A harassment finding, bedbug findings and Alternative Enforcement',
  },
  flooded: {
    address: '9 Whimbrel Street, Brooklyn',
    bbl: '3200130001',
    bin: '3700130',
    description: 'In the FEMA floodplain, the Sandy area and the rainfall flood map',
  },
  newBuilding: {
    address: '27-50 Vireo Boulevard, Queens',
    bbl: '4200140001',
    bin: '4700140',
    description: 'Finished this year, so it has few records',
  },
  nonResidential: {
    address: '210 Dunlin Street, Manhattan',
    bbl: '1200150001',
    bin: '1700150',
    description: 'An office building with no homes',
  },
  twoBuildings: {
    address: '152 Siskin Street, Brooklyn',
    bbl: '3200160001',
    bin: '3700160',
    description: 'Two buildings with different owners on one lot (the other is number 150)',
  },
  largest: {
    address: '1000 Gannet Parkway, Bronx',
    bbl: '2200170001',
    bin: '2700170',
    description: '1,450 homes with thousands of violations',
  },
  longNames: {
    address: '2468 Professor Wilhelmina Featherstonehaugh Memorial Boulevard, Staten Island',
    bbl: '5200180001',
    bin: '5700180',
    description: 'A very long street name and owner name',
  },
} as const satisfies Record<string, FeaturedLot>;

export type FeaturedLotName = keyof typeof FEATURED_LOTS;
