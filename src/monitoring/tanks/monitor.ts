import type {Monitor} from '../monitor';

export const tanksMonitor: Monitor = {
  glance: () => undefined,
  bounds: () => [],
};
