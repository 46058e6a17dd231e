import type {Monitor} from '../monitor';

export const coldChainMonitor: Monitor = {
  watches: () => false,
  glance: () => undefined,
  bounds: () => [],
};
