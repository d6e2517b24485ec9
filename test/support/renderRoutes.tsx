import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

/** The first render of a route loads its modules, which is slow with a cold cache. */
export const WAIT_OPTIONS = { timeout: 20_000 };

/** Turns on fake timers, so open the database first and restore real timers afterwards. */
export function renderRoutes(services: Services, initialUrl: string) {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}
