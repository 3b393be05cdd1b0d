import { matchVisitedBuildings } from './match-visited-buildings';
import { searchNeighborhoods, searchZipAreas } from './search-areas';
import { createSchoolEntry, searchSchools } from './search-schools';

test.each([
  ['bed stuy', /^Bedford-Stuyvesant/],
  ['UWS', /^Upper West Side$/],
  ['HELL’S KITCHEN', /^Hell's Kitchen$/],
  ['hells kitchen', /^Hell's Kitchen$/],
  ['parkslope', /^Park Slope$/],
  ['park slope, brooklyn', /^Park Slope$/],
  ['flatbush brooklyn', /^Flatbush$/],
  ['willamsburg', /^Williamsburg$/],
  ['astoira', /^Astoria/],
  ['crown hieghts', /^Crown Heights/],
  ['saint george', /^St\. George$/],
])('"%s" finds its neighborhood first', (text, expectedTitle) => {
  expect(searchNeighborhoods(text)[0].title).toMatch(expectedTitle);
});

test('a short word is not corrected to a neighborhood', () => {
  expect(searchNeighborhoods('solo')).toEqual([]);
});

test('a neighborhood offers each of its ZIP reports once', () => {
  expect(
    searchNeighborhoods('park slope')
      .map((result) => result.path)
      .sort(),
  ).toEqual(['/zip/11215', '/zip/11217']);
});

test('a merged ZIP code finds its area and says so', () => {
  expect(searchZipAreas('11249')).toEqual([{ kind: 'zip', zip: '11211', note: 'Includes 11249' }]);
});

test('the first digits of a ZIP code list its completions', () => {
  expect(searchZipAreas('1031').map((result) => result.zip)).toEqual(['10310', '10312', '10314']);
});

describe('schools', () => {
  const index = [
    { dbn: '15K321', name: 'P.S. 321 William Penn', borough: 'Brooklyn' },
    { dbn: '10X032', name: 'P.S. 32 Belmont', borough: 'Bronx' },
    { dbn: '25Q032', name: 'P.S. 32 State Street', borough: 'Queens' },
  ].map((school) => createSchoolEntry({ ...school, gradeRange: 'K–5' }));
  const listPaths = (text) => searchSchools(index, text).map((result) => result.path);

  test.each(['PS 321', 'P.S. 321', 'p. s. 321', 'ps321', 'P.S.321', 'william penn school', '15k321'])(
    '"%s" finds P.S. 321',
    (text) => expect(listPaths(text)).toEqual(['/school/15K321']),
  );

  test('a whole number comes before a longer one', () => {
    expect(listPaths('PS 032')).toEqual(['/school/10X032', '/school/25Q032', '/school/15K321']);
  });

  test('a borough narrows the schools of one number', () => {
    expect(listPaths('ps 32 queens')).toEqual(['/school/25Q032']);
  });
});

describe('visited buildings', () => {
  const buildings = [
    { bbl: '4200110001', label: '34-12 Juniper Court' },
    { bbl: '1010990001', label: '530 West 27th Street' },
  ];

  test.each([
    ['3412 juniper ct apt 2', 0],
    ['junip', 0],
    ['4-20011-0001', 0],
    ['530 w 27 st, manhattan', 1],
  ])('"%s" finds its building', (text, index) => {
    expect(matchVisitedBuildings(buildings, text)).toEqual([buildings[index]]);
  });

  test('another borough does not match', () => {
    expect(matchVisitedBuildings(buildings, '530 W 27 St, Brooklyn')).toEqual([]);
  });
});
