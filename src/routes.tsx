import { ExpoRoot } from 'expo-router';

const routeContext = require.context('./app', true, /\.tsx?$/);

export function Routes() {
  return <ExpoRoot context={routeContext} />;
}
