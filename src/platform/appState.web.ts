import type {AppState} from './contracts';

export const appState: AppState = {
  isActive: () => !document.hidden,

  onChange(listener) {
    const tell = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', tell);
    return () => document.removeEventListener('visibilitychange', tell);
  },
};
