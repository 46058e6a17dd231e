import type {Monitor} from '../monitor';

export const coldChainMonitor: Monitor = {
  glance: () => undefined,
  bounds: () => [],
};
