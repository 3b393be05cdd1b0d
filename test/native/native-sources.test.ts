import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../../app.config';
import { WIDGET_NAME } from '../../src/adapters/widget/widget-lines';
import { getProjectPath, readProjectFile } from './native-project';

registerDynamicLanguage({ swift, kotlin });

const sourcePaths = ['app-intents', 'modules'].flatMap((directory) =>
  readdirSync(getProjectPath(directory), { recursive: true })
    .filter((fileName) => /\.(swift|kt)$/.test(fileName))
    .map((fileName) => path.join(directory, fileName)),
);

/** The parser marks unexpected text as an ERROR node, and a missing token as a zero-width leaf. */
function listSyntaxErrors(node) {
  const { start, end } = node.range();
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index);
  return isError ? [`line ${start.line + 1}: ${node.kind()}`] : node.children().flatMap(listSyntaxErrors);
}

function checkSyntax(sourcePath, source) {
  return listSyntaxErrors(parse(sourcePath.endsWith('.kt') ? 'kotlin' : 'swift', source).root());
}

/** The generated files that a config plugin edits. */
const APP_DELEGATE_PATH = 'ios/CityAddressReport/AppDelegate.swift';
const MAIN_APPLICATION_PATH = 'android/app/src/main/java/app/cityaddressreport/MainApplication.kt';

describe.each([...sourcePaths, APP_DELEGATE_PATH, MAIN_APPLICATION_PATH])('%s', (sourcePath) => {
  const source = readProjectFile(sourcePath);

  test('has no syntax error', () => {
    expect(checkSyntax(sourcePath, source)).toEqual([]);
  });

  test('fails the syntax check without its last brace', () => {
    expect(checkSyntax(sourcePath, source.replace(/}\s*$/, ''))).not.toEqual([]);
  });
});

test('the Swift and Kotlin links use the configured scheme', () => {
  const links = sourcePaths.flatMap((sourcePath) => readProjectFile(sourcePath).match(/\w+:\/\/\w+/g) ?? []);

  expect(links).toEqual([`${appConfig.scheme}://lookup`, `${appConfig.scheme}://share`]);
});

test.each([
  [APP_DELEGATE_PATH, /\.ephemeral\s+configuration.httpMaximumConnectionsPerHost = 32[^]*startReactNative/],
  [MAIN_APPLICATION_PATH, /maxRequestsPerHost = 32[^]*createClientBuilder\(\)[^]*loadReactNative\(this\)/],
])('%s configures the HTTP client before React Native starts', (sourcePath, expectedPattern) => {
  expect(readProjectFile(sourcePath)).toMatch(expectedPattern);
});

test('each App Shortcut phrase names the app and has no other parameter', () => {
  const [, phraseList] = readProjectFile('app-intents/LookUpAddressIntent.swift').match(
    /phrases: \[([^\]]+)\]/,
  );
  const interpolations = phraseList.match(/".*"/g).map((phrase) => phrase.match(/\\\(.*?\)/g).join());

  expect(new Set(interpolations)).toEqual(new Set(['\\(.applicationName)']));
});

test('both native widgets have the name that the adapters update', () => {
  expect(readProjectFile(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`)).toContain(`= "${WIDGET_NAME}"`);
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(`".widget.${WIDGET_NAME}"`);
});
