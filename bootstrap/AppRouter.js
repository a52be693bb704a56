import { ExpoRoot } from 'expo-router';

// The router's `root` option rejects a directory outside the project root, as app/ is for dev/.
const routeContext = require.context('../app', true, /\.js$/);

export function AppRouter() {
  return <ExpoRoot context={routeContext} />;
}
