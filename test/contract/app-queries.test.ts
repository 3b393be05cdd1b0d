import { createFakeCity } from '../fakes/fake-city';
import { TABLES } from '../fakes/tables';
import { runAppQueries } from '../support/run-app-queries';
import { getDataPath, readDataJson } from './data-directory';

// The queries are those of `check:live`, whose own test shows that it calls every fetch function.

const PARAMETER_NAMES = ['$select', '$where', '$group', '$having', '$order', '$limit', '$offset'];
const KEYWORDS = [
  'and',
  'or',
  'in',
  'between',
  'like',
  'is',
  'not',
  'null',
  'true',
  'as',
  'desc',
  'distinct',
  ':id',
];
const OPERATORS = ['=', '!=', '<', '<=', '>', '>=', '-', '*', '%', '(', ')', ','];
/** Seen in a saved response of the city's portal. */
const RECORDED_FUNCTIONS = [
  'count',
  'sum',
  'max',
  'upper',
  'length',
  'case',
  'date_trunc_ymd',
  'date_extract_y',
  'within_circle',
  'intersects',
];
/** Listed in Socrata's function documentation. */
const DOCUMENTED_FUNCTIONS = ['starts_with', 'simplify_preserve_topology'];

const LITERAL_PATTERN = /'(?:[^']|'')*'|\b\d+(?:\.\d+)?(?:e-\d+)?\b/g;
const TOKEN_PATTERN = /:?[a-z_]\w*\(?|[<>!]=|\S/g;

let results;
let queries;

function parseQuery({ url, target }) {
  const { searchParams } = new URL(url);
  const text = [...searchParams.values()].join(' , ').replace(LITERAL_PATTERN, ' ').toLowerCase();
  const tokens = text.match(TOKEN_PATTERN) ?? [];
  const aliases = tokens.filter((_, index) => tokens[index - 1] === 'as');
  const words = tokens.filter((token) => /^:?\w+$/.test(token));
  return {
    table: TABLES[target],
    parameterNames: [...searchParams.keys()],
    functionNames: tokens.flatMap((token) => /^(\w+)\($/.exec(token)?.[1] ?? []),
    operators: tokens.filter((token) => !/\w/.test(token)),
    columnNames: words.filter((word) => !KEYWORDS.includes(word) && !aliases.includes(word)),
  };
}

function listUnknown(key, knownValues) {
  return [...new Set(queries.flatMap((query) => query[key]))].filter((value) => !knownValues.includes(value));
}

beforeAll(async () => {
  const dataDirectories = [getDataPath('rows'), getDataPath('boundaries')];
  const { now, buildings } = readDataJson('expected-reports.json');
  const city = await createFakeCity({ now: Date.parse(now), dataDirectories });
  results = await runAppQueries(city, buildings[0].bbl);
  queries = city.requests.filter(({ target }) => target in TABLES).map(parseQuery);
  await city.close();
});

test('every query succeeds on the real rows, and reads all of them', () => {
  expect(results.length).toBeGreaterThan(60);
  expect(results.filter(({ findings }) => findings.length > 0)).toEqual([]);
});

test.each(Object.entries(TABLES))(
  'each column that the app uses of %s has its recorded name and type',
  (_, table) => {
    const usedNames = new Set(queries.flatMap((query) => (query.table === table ? query.columnNames : [])));
    const { columns } = readDataJson('schemas', `${table.id}.json`);
    const recordedTypes = Object.fromEntries(columns.map((column) => [column.fieldName, column.dataType]));

    expect(usedNames.size).toBeGreaterThan(0);
    expect([...usedNames].map((name) => [name, recordedTypes[name] ?? 'missing'])).toEqual(
      [...usedNames].map((name) => [name, table.columns[name]]),
    );
  },
);

test('the queries call only recorded or documented functions', () => {
  expect(listUnknown('functionNames', [...RECORDED_FUNCTIONS, ...DOCUMENTED_FUNCTIONS])).toEqual([]);
});

test('the queries use no cast, concatenation or chaining', () => {
  expect(listUnknown('operators', OPERATORS)).toEqual([]);
});

test('the queries use only the clause parameters of SODA 2.1', () => {
  expect(listUnknown('parameterNames', PARAMETER_NAMES)).toEqual([]);
});

test('every query states its limit', () => {
  expect(queries.filter(({ parameterNames }) => !parameterNames.includes('$limit'))).toEqual([]);
});
