import { QueryClientProvider } from '@tanstack/react-query';
import { render, renderHook } from '@testing-library/react-native';
import { ExpoRoot, Slot, useUnstableGlobalHref } from 'expo-router';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import { queryClient } from '@/api/queryClient';
import { OverlayProvider } from '@/ui/OverlayProvider';

let currentUrl = '';

function QueryProvider({ children }: PropsWithChildren) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function TestLayout() {
  currentUrl = useUnstableGlobalHref();
  return (
    <QueryProvider>
      <OverlayProvider>
        <Slot />
      </OverlayProvider>
    </QueryProvider>
  );
}

// expo-router/testing-library is not used: it installs fake timers and a partial Reanimated mock.
function createRouteContext(routes: Record<string, ComponentType>) {
  const modules = new Map(
    Object.entries(routes).map(([path, Route]) => [`./${path}.tsx`, { default: Route }]),
  );
  return Object.assign((fileName: string) => modules.get(fileName) as never, {
    id: 'test-routes',
    keys: () => [...modules.keys()],
    resolve: (fileName: string) => fileName,
  });
}

/** Renders `routes`, keyed by route file name, under a real router. Other routes are blank. */
export function renderRoutes(routes: Record<string, ComponentType>, url: string) {
  const context = createRouteContext({ _layout: TestLayout, '[...rest]': () => null, ...routes });
  return render(<ExpoRoot context={context} location={url} />);
}

/** For route parameters, pass for example `{ path: 'history/[id]', url: '/history/1' }`. */
export function renderScreen(element: ReactElement, { path = 'index', url = '/' } = {}) {
  return renderRoutes({ [path]: () => element }, url);
}

export function renderAppHook<Result>(useHook: () => Result) {
  return renderHook(useHook, { wrapper: QueryProvider });
}

/** The router's path and query string. */
export function getCurrentUrl(): string {
  return currentUrl;
}
