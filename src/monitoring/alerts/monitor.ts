import type {Monitor} from '../monitor';

export const alertsMonitor: Monitor = {
  watches: () => false,
  glance: () => undefined,
  bounds: () => [],
};
