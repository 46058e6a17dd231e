import type {Monitor} from '../monitor';

export const tanksMonitor: Monitor = {
  watches: () => false,
  glance: () => undefined,
  bounds: () => [],
};
