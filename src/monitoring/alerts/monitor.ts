import type {Monitor} from '../monitor';

export const alertsMonitor: Monitor = {
  glance: () => undefined,
  bounds: () => [],
};
