import type {BackgroundService} from './contracts';

/** iOS and browsers allow no steady polling behind the screen. */
export const background: BackgroundService | null = null;
