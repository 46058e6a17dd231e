import type {
  Disk,
  AppState,
  BackgroundService,
  Feedback,
  Siren,
  Notice,
  Notifier,
  Permissions,
  SettingsPage,
  IncomingFile,
  Sharing,
} from 'platform/contracts';
import {createListeners} from './listeners';

/** `unasked` is granted at the prompt, and `willDeny` is denied at it. */
type Grant = 'granted' | 'denied' | 'unasked' | 'willDeny';

const afterPrompt = (grant: Grant): Grant =>
  grant === 'granted' || grant === 'unasked' ? 'granted' : 'denied';

export function createPermissions() {
  const controls = {
    camera: 'granted' as Grant,
    /** The settings pages that the app opened. */
    opened: [] as SettingsPage[],
  };
  const calls: Permissions = {
    canOpenSettings: true,
    guardsLocalNetwork: false,
    hasCamera: async () => controls.camera === 'granted',
    askCamera: async () =>
      (controls.camera = afterPrompt(controls.camera)) === 'granted',
    openSettings: async page => {
      controls.opened.push(page);
    },
  };
  return Object.assign(controls, calls);
}

export function createNotifier() {
  const taps = createListeners<Pick<Notice, 'serial' | 'screen'>>();
  const actions = createListeners<string>();
  const controls = {
    permission: 'granted' as Grant,
    /** Every notice that was shown, oldest first. */
    shown: [] as Notice[],
    scheduled: new Map<string, Notice & {at: number}>(),
    cancelled: [] as string[],
    tap: taps.tell,
    pressAction: actions.tell,
  };
  const allowed = () => controls.permission === 'granted';
  const calls: Notifier = {
    isAllowed: async () => allowed(),
    async ask() {
      controls.permission = afterPrompt(controls.permission);
      return allowed();
    },
    async show(notice) {
      if (allowed()) {
        controls.shown.push(notice);
      }
    },
    async schedule(notice, at) {
      if (allowed()) {
        controls.scheduled.set(notice.id, {...notice, at});
      }
    },
    scheduledIds: async () =>
      [...controls.scheduled]
        .filter(([, {at}]) => at > Date.now())
        .map(([id]) => id),
    async cancel(id) {
      controls.scheduled.delete(id);
      controls.cancelled.push(id);
    },
    onTap: taps.add,
    onAction: actions.add,
  };
  return Object.assign(controls, calls);
}

export function createSharing(disk: Disk) {
  type Handed = {path: string; mimeType: string; bytes: Uint8Array};
  const opened = createListeners<IncomingFile>();
  const controls = {
    /** Another app sends a file. */
    openWith: (name: string, bytes: Uint8Array) =>
      opened.tell(path => disk.write(path, bytes).then(() => name)),
    nameToPick: 'picked',
    shared: [] as Handed[],
    viewed: [] as Handed[],
    hasViewer: true,
    dismissesSheet: false,
    /** What the person picks next; null if they pick nothing. */
    toPick: null as Uint8Array | null,
  };
  const calls: Sharing = {
    async share(path, mimeType) {
      controls.shared.push({path, mimeType, bytes: await disk.read(path)});
      return !controls.dismissesSheet;
    },
    async view(path, mimeType) {
      if (!controls.hasViewer) {
        throw new Error('No app associated with this mime type');
      }
      controls.viewed.push({path, mimeType, bytes: await disk.read(path)});
    },
    async pick(path) {
      if (controls.toPick) {
        await disk.write(path, controls.toPick);
      }
      return controls.toPick && controls.nameToPick;
    },
    onFileOpened: opened.add,
  };
  return Object.assign(controls, calls);
}

export function createAppState() {
  const changes = createListeners<boolean>();
  let active = true;
  const calls: AppState = {isActive: () => active, onChange: changes.add};
  return {
    ...calls,
    setActive(next: boolean) {
      active = next;
      changes.tell(next);
    },
  };
}

export function createFeedback() {
  const controls = {
    /** How many holders keep the screen on. */
    awake: 0,
    vibrations: 0,
  };
  const calls: Feedback = {
    keepAwake() {
      let held = true;
      controls.awake++;
      return () => {
        controls.awake -= Number(held);
        held = false;
      };
    },
    vibrate: () => {
      controls.vibrations++;
    },
  };
  return Object.assign(controls, calls);
}

export function createSiren() {
  const controls = {
    /** How many are sounding. */
    sounding: 0,
  };
  const calls: Siren = {
    async start() {
      controls.sounding++;
      return () => {
        controls.sounding--;
      };
    },
  };
  return Object.assign(controls, calls);
}

export function createBackground() {
  const starts = createListeners<void>();
  const controls = {
    /** What its notification says, while it runs. */
    status: null as Parameters<BackgroundService['start']>[0] | null,
    restricted: false,
  };
  const show = async (status: typeof controls.status) => {
    controls.status = status;
  };
  const calls: BackgroundService = {
    start: status => show(status).then(starts.tell),
    onStart: starts.add,
    update: show,
    stop: () => show(null),
    isRestricted: async () => controls.restricted,
  };
  return Object.assign(controls, calls);
}
