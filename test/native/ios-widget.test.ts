import { createWidget } from 'expo-widgets';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import vm from 'node:vm';

import { registerWidget, updateWidget } from '../../src/adapters/widget/index.ios';
import { darkTheme, lightTheme } from '../../src/ui/theme';
import { REPOSITORY_ROOT, runPackageScript } from './native-project';
import {
  EXPECTED_EMPTY_TEXTS,
  EXPECTED_LINKS,
  EXPECTED_TEXTS,
  listBandColors,
  listColors,
  WIDGET_ROWS,
} from './widget-fixtures';

// These libraries load native modules on import. The layout runs in the widget extension's real runtime below.
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateSnapshot: jest.fn() })) }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const [, layoutSource] = createWidget.mock.calls[0];
const { updateSnapshot } = createWidget.mock.results[0].value;
const runtime = vm.createContext({});

beforeAll(() => {
  runPackageScript('expo-widgets/scripts/build-bundle.mjs', [], REPOSITORY_ROOT);
  const bundlePath = path.join(REPOSITORY_ROOT, 'node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle');
  vm.runInContext(readFileSync(bundlePath, 'utf8'), runtime);
  vm.runInContext(`globalThis.__expoWidgetLayout = (${layoutSource})`, runtime);
});

beforeEach(() => updateSnapshot.mockClear());

function renderProps(props, environment = {}) {
  const tree = runtime.__expoWidgetRender(props, { widgetFamily: 'systemMedium', ...environment });
  return JSON.parse(JSON.stringify(tree));
}

async function renderRows(rows, environment) {
  await updateWidget(rows);
  return renderProps(updateSnapshot.mock.lastCall[0], environment);
}

function listNodes(node) {
  return [node, ...[node.props.children ?? []].flat(Infinity).flatMap(listNodes)];
}

function listTexts(tree) {
  return listNodes(tree).flatMap(({ type, props }) => (type === 'TextView' ? [props.text] : []));
}

function findModifier(node, type) {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}

function listBackgroundColors(tree) {
  return listNodes(tree).flatMap((node) => findModifier(node, 'background')?.style.color ?? []);
}

test('lists the first three places with their counts', async () => {
  expect(listTexts(await renderRows(WIDGET_ROWS))).toEqual(EXPECTED_TEXTS);
});

test('each row links to its place and has one spoken label', async () => {
  const links = listNodes(await renderRows(WIDGET_ROWS))
    .filter(({ type }) => type === 'LinkView')
    .map((node) => [node.props.destination, findModifier(node, 'accessibilityLabel').label]);

  expect(links).toEqual(EXPECTED_LINKS);
});

test('a tap outside the rows opens Saved', async () => {
  expect(findModifier(await renderRows(WIDGET_ROWS), 'widgetURL').url).toBe('cityaddress://saved');
});

test('without starred places, it says how to follow one', async () => {
  expect(listTexts(await renderRows([]))).toEqual(EXPECTED_EMPTY_TEXTS);
});

test('before the first update, it shows the empty state', () => {
  expect(listTexts(renderProps({}))).toEqual(EXPECTED_EMPTY_TEXTS);
});

test.each([
  ['light', '#141416'],
  ['dark', '#000000'],
])('the %s background is %s', async (colorScheme, expectedColor) => {
  const tree = await renderRows(WIDGET_ROWS, { colorScheme });

  expect(findModifier(tree, 'containerBackground').style.color).toBe(expectedColor);
});

test('only the places with new items have a badge', async () => {
  expect(listBackgroundColors(await renderRows(WIDGET_ROWS))).toEqual(['#141416', '#F6BC26', '#F6BC26']);
});

test('on a tinted home screen, no fill hides the text', async () => {
  expect(listBackgroundColors(await renderRows(WIDGET_ROWS, { widgetRenderingMode: 'accented' }))).toEqual(
    [],
  );
});

test('registering replaces the snapshot with the stored rows', async () => {
  registerWidget(async () => WIDGET_ROWS);
  await setImmediate();

  expect(listTexts(renderProps(updateSnapshot.mock.lastCall[0]))).toEqual(EXPECTED_TEXTS);
});

test('unreadable rows leave the last snapshot in place', async () => {
  registerWidget(() => Promise.reject(new Error('database is locked')));
  await setImmediate();

  expect(updateSnapshot).not.toHaveBeenCalled();
});

test.each([lightTheme, darkTheme])("the $scheme widget uses the theme's band colors", async (theme) => {
  const tree = await renderRows(WIDGET_ROWS, { colorScheme: theme.scheme });

  expect(listColors(tree)).toEqual(listBandColors(theme));
});
