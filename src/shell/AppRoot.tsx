import { ExpoRoot } from 'expo-router';

const routes = require.context('../app');

export function AppRoot() {
  return <ExpoRoot context={routes} />;
}
