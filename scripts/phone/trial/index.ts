/**
 * Runs a release bundle as a phone would, with React Native's own JavaScript and
 * stand-ins for all that is native, and taps its way through the screens.
 */
import assert from 'node:assert/strict';
import {setTimeout as pause} from 'node:timers/promises';
import {strings} from 'strings';
import {startSite} from '../../../standin';
import {expectNone, read, type System} from '../project';
import {createEngine} from './engine';
import {nativeModules, nitro} from './modules';
import {createScreen, isButton, showsWork, textOf, type View} from './screen';

const TAPS = 450;
const BETWEEN_TAPS_MS = 80;
const WORK_MS = 3000;
const PATIENCE_MS = 60_000;
/** These would leave less to see, or lead to hundreds of the same. */
const SPARED = /^(Remove|Delete|Clear|Open-source|Try sample)/;

type Screen = ReturnType<typeof createScreen>;

const nameOf = (view: View) =>
  String(view.props.accessibilityLabel ?? textOf(view));

async function find(screen: Screen, name: string, faults: Set<string>) {
  for (const start = Date.now(); ; await pause(BETWEEN_TAPS_MS)) {
    const views = screen.inSight();
    const found = views.find(
      view => isButton(view) && nameOf(view).includes(name),
    );
    if (found) {
      return found;
    }
    expectNone('Faults', [...faults]);
    assert(
      Date.now() - start < PATIENCE_MS,
      `"${name}" never showed in: ${views[0] && textOf(views[0])}`,
    );
  }
}

/** Always taps the button that was tapped least. Gives the titles of the screens it saw. */
async function wander(screen: Screen): Promise<Set<string>> {
  const titles = new Set<string>();
  const taps = new Map<string, number>();
  for (let tap = 0; tap < TAPS; tap++) {
    const views = screen.inSight();
    const heading = views.find(({props}) => props.role === 'heading');
    const title = heading ? textOf(heading) : '';
    titles.add(title);
    const keyOf = (view: View) => `${title} ${nameOf(view).split(/[\d,]/)[0]}`;
    const isExit = (view: View) =>
      [strings.common.back, strings.common.close].includes(nameOf(view));
    // The way out comes after all else on a screen has had a turn.
    const wear = (view: View) =>
      isExit(view) ? 0.5 : (taps.get(keyOf(view)) ?? 0);
    const [button] = views
      .filter(view => isButton(view) && !SPARED.test(nameOf(view)))
      .sort((one, other) => wear(one) - wear(other));
    if (button) {
      taps.set(keyOf(button), wear(button) + 1);
      screen.send(button, 'topClick');
    }
    // Work that this tap began gets time to end, or the next tap would cancel it.
    const until = Date.now() + (views.some(showsWork) ? 0 : WORK_MS);
    do {
      await pause(BETWEEN_TAPS_MS);
    } while (Date.now() < until && screen.inSight().some(showsWork));
  }
  return titles;
}

export async function tryBundle(
  system: System,
  bundle: string,
  folder: string,
): Promise<string> {
  const faults = new Set<string>();
  const onFault = (fault: unknown) =>
    faults.add(String(Object(fault).stack ?? fault).slice(0, 1000));
  const site = await startSite();
  await site.add({
    kind: 'fridge',
    logDays: 3,
    excursion: true,
    extraFiles: true,
  });
  await site.add({kind: 'tank', logDays: 10});
  const screen = createScreen(onFault);
  const engine = createEngine(
    {
      nativeFabricUIManager: screen.manager,
      nativeModuleProxy: nativeModules(system, {
        site,
        folder,
        emit: (event, detail) => engine.emit(event, detail),
      }),
      NitroModulesProxy: nitro,
      __nativeComponentRegistry__hasComponent: () => true,
    },
    onFault,
  );
  process.on('unhandledRejection', onFault);
  try {
    engine.run(read(bundle), bundle);
    if (system === 'android') {
      // As when Android restarts the watch service, before there is any screen.
      engine.run("RN$AppRegistry.startHeadlessTask(1, 'watch', {})");
    }
    engine.run(
      "RN$AppRegistry.runApplication('Mondev', {rootTag: 1, fabric: true})",
    );
    const {list, presence} = strings.devices;
    const tap = async (name: string) =>
      screen.send(await find(screen, name, faults), 'topClick');
    await tap(strings.samples.offer.title);
    await find(screen, 'alarm not reviewed', faults);
    await tap(strings.samples.leaveLabel);
    await tap(list.discover);
    await tap(strings.discovery.addAll);
    await find(screen, presence.online, faults);
    const {size} = await wander(screen);
    expectNone('Faults', [...faults]);
    return `${size} screens and sheets ran`;
  } finally {
    engine.stop();
    await site.close();
    // Writes that were under way end before their folder goes.
    await pause(WORK_MS);
    process.off('unhandledRejection', onFault);
  }
}
