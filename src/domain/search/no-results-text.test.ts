import { describeNoResults } from './no-results-text';
import { planSearch } from './search-plan';

test.each([
  ['12', 'Keep typing'],
  ['10000', 'No report for this ZIP code'],
  ['3700010', 'No match for this number'],
  ['3999990001', 'No such tax lot'],
  ['PS 999', 'No school found'],
  ['Nobody Realty LLC', 'No landlord found'],
  ['Bedford Ave and Grand', 'Add a house number'],
  ['Lenox & 125th St', 'Add a house number'],
  ['salt and pepper', 'No results'],
])('without results, "%s" reads "%s"', (text, expectedTitle) => {
  expect(describeNoResults(planSearch(text)).title).toBe(expectedTitle);
});
