import vm from 'node:vm';

/** Takes from V8 what Hermes lacks, and adds what Hermes has in its place. */
const AS_HERMES = `
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/.test(name)) {
      delete Intl[name];
    }
  }
  delete Array.prototype.toSorted;
  delete Object.getPrototypeOf(Uint8Array).prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
  delete Uint8Array.fromBase64;
  for (const name of ['Atomics', 'SharedArrayBuffer', 'WebAssembly', 'FinalizationRegistry', 'Iterator', 'console']) {
    delete globalThis[name];
  }
  globalThis.TextEncoder = class {
    encode = (text = '') => new Uint8Array(utf8(text));
  };
`;

/** A JavaScript engine with only the globals that a phone has before the bundle runs. */
export function createEngine(
  native: object,
  onFault: (fault: unknown) => void,
) {
  const timers = new Map<number, NodeJS.Timeout>();
  let lastTimer = 0;
  let isStopped = false;
  const timer =
    (start: (task: () => void, ms: number) => NodeJS.Timeout) =>
    (task: () => void, ms = 0) => {
      const guarded = () => {
        try {
          task();
        } catch (error) {
          onFault(error);
        }
      };
      if (!isStopped) {
        timers.set(++lastTimer, start(guarded, ms));
      }
      return lastTimer;
    };
  const later = timer(setTimeout);
  const clear = (id: number) => clearTimeout(timers.get(id));
  const context = vm.createContext({
    ...native,
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException(error: unknown) {
      onFault(error);
      return true;
    },
    HermesInternal: {hasPromise: () => true},
    nativeLoggingHook: (text: string, level: number) =>
      (level >= 3 || text.includes('No task registered')) && onFault(text),
    nativePerformanceNow: () => performance.now(),
    setTimeout: later,
    setInterval: timer(setInterval),
    requestAnimationFrame: (task: (now: number) => void) =>
      later(() => task(performance.now()), 16),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
    utf8: (text: string) => Buffer.from(text),
    atob,
    btoa,
  });
  const run = (code: string, filename?: string): unknown =>
    vm.runInContext(code, context, {filename});
  run(AS_HERMES);
  return {
    run,
    emit: (event: string, detail: unknown): void =>
      context.__rctDeviceEventEmitter.emit(event, detail),
    stop() {
      isStopped = true;
      timers.forEach(clearTimeout);
    },
  };
}
