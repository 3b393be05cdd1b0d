import { setImmediate } from 'node:timers/promises';
import { AppRegistry, NativeModules } from 'react-native';

import { registerWidget, updateWidget } from '../../src/adapters/widget/index.android';
import { darkTheme, lightTheme } from '../../src/ui/theme';
import {
  EXPECTED_EMPTY_TEXTS,
  EXPECTED_LINKS,
  EXPECTED_TEXTS,
  listBandColors,
  listColors,
  WIDGET_ROWS,
} from './widget-fixtures';

// The library's JavaScript runs as it is, above a fake of its native module.
jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  StyleSheet: { create: (styles) => styles },
  AppRegistry: { registerHeadlessTask: jest.fn() },
  NativeModules: {
    AndroidWidget: { getWidgetInfo: async () => [{ widgetId: 7 }], drawWidgetById: jest.fn() },
  },
}));

const { drawWidgetById } = NativeModules.AndroidWidget;

beforeEach(() => drawWidgetById.mockClear());

async function renderRows(rows) {
  await updateWidget(rows);
  await setImmediate();
  return drawWidgetById.mock.lastCall[0];
}

async function runWidgetTask(widgetAction, loadRows) {
  registerWidget(loadRows);
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  await getTask()({ widgetAction, widgetName: 'StarredPlaces', widgetId: 7 });
}

function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

function listTexts(tree) {
  return listNodes(tree).flatMap(({ props }) => props.text ?? []);
}

test.each(['light', 'dark'])(
  'the %s widget lists the first three places with their counts',
  async (scheme) => {
    expect(listTexts((await renderRows(WIDGET_ROWS))[scheme])).toEqual(EXPECTED_TEXTS);
  },
);

test('each row links to its place and has one spoken label', async () => {
  const { light } = await renderRows(WIDGET_ROWS);
  const links = light.children
    .filter(({ props }) => props.clickAction === 'OPEN_URI')
    .map(({ props }) => [props.clickActionData.uri, props.accessibilityLabel]);

  expect(links).toEqual(EXPECTED_LINKS);
});

test('a tap outside the rows opens Saved', async () => {
  const { light } = await renderRows(WIDGET_ROWS);

  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'cityaddress://saved' },
  });
});

test('without starred places, it says how to follow one', async () => {
  expect(listTexts((await renderRows([])).light)).toEqual(EXPECTED_EMPTY_TEXTS);
});

test('the band is near black in light mode and black in dark mode', async () => {
  const { light, dark } = await renderRows(WIDGET_ROWS);

  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#141416', '#000000']);
});

test('only the places with new items have a badge', async () => {
  const { light } = await renderRows(WIDGET_ROWS);
  const badges = listNodes(light).filter(({ props }) => props.backgroundColor === '#F6BC26');

  expect(badges.map(({ props }) => props.text)).toEqual(['1,204 new', '1 new']);
});

test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])('%s draws the stored rows', async (action) => {
  await runWidgetTask(action, async () => WIDGET_ROWS);

  expect(listTexts(drawWidgetById.mock.lastCall[0].light)).toEqual(EXPECTED_TEXTS);
});

test('removing the widget reads no rows', async () => {
  const loadRows = jest.fn();

  await runWidgetTask('WIDGET_DELETED', loadRows);

  expect(loadRows).not.toHaveBeenCalled();
});

test.each([lightTheme, darkTheme])("the $scheme widget uses the theme's band colors", async (theme) => {
  const tree = (await renderRows(WIDGET_ROWS))[theme.scheme];

  expect(listColors(tree)).toEqual(listBandColors(theme));
});
