import type {IncomingMessage, ServerResponse} from 'node:http';
import QRCode from 'qrcode';
import type {Site, StandIn} from '../../standin';
import {send} from '../../standin/wire';
import {readBody, Refusal} from './guard';
import {catalogSwitches, deviceSwitches, type Switch} from './switches';

export const LABELS_PATH = '/stand-ins';

const CATALOG = 'catalog';
const MAX_FORM_BYTES = 1024;

const STYLE = `
:root { color-scheme: light dark; --page: #f2f2f2; --card: #fff; --text: #1c1c1e; --soft: #6b6785; --link: #0062cc; }
@media (prefers-color-scheme: dark) { :root { --page: #010101; --card: #121212; --text: #e5e5e7; --soft: #a9a6bd; --link: #6cb2ff; } }
body { margin: 0 auto; padding: 20px; max-width: 1200px; font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere; background: var(--page); color: var(--text); }
a { color: var(--link); }
.cards { display: grid; gap: 20px; grid-template-columns: repeat(auto-fill, minmax(min(320px, 100%), 1fr)); align-items: start; }
section { padding: 25px; border-radius: 20px; background: var(--card); }
h2, h3 { margin: 0; }
h3 { margin: 12px 0 4px; font-size: 0.875rem; color: var(--soft); }
.soft { margin: 2px 0 12px; color: var(--soft); }
.label svg { display: block; width: 220px; margin: 0 auto 12px; border-radius: 8px; }
code { user-select: all; font-size: 0.875rem; }
summary { padding: 12px 0; color: var(--link); cursor: pointer; }
button { margin: 0 6px 6px 0; padding: 0 14px; min-height: 44px; font: inherit; color: inherit; background: none; border: 1px solid var(--soft); border-radius: 22px; cursor: pointer; }
button[aria-pressed=true] { color: #fff; background: #b3261e; border-color: #b3261e; }
button[aria-pressed=true]::before { content: '✓ ' / ''; }
`;

const escaped = (text: string) =>
  text.replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);

const idOf = (site: Site, device: StandIn) =>
  `device-${site.devices.indexOf(device)}`;

function switchesOf(site: Site, id: string): Record<string, Switch[]> {
  const device = site.devices.find(each => idOf(site, each) === id);
  if (device) {
    return deviceSwitches(device);
  }
  return id === CATALOG ? catalogSwitches(site) : {};
}

function switchForm(site: Site, id: string, isOpen: boolean): string {
  const groups = Object.entries(switchesOf(site, id));
  const on = groups.flatMap(([, all]) => all).filter(({isOn}) => isOn).length;
  const button = ({label, isOn}: Switch) =>
    `<button name="switch" value="${label}"${isOn === undefined ? '' : ` aria-pressed="${isOn}"`}>${label}</button>`;
  return `<details${isOpen ? ' open' : ''}><summary>Switches${on ? ` (${on} on)` : ''}</summary>
    <form method="post"><input type="hidden" name="of" value="${id}">
    ${groups.map(([title, all]) => `<h3>${title}</h3>${all.map(button).join('')}`).join('')}
    </form></details>`;
}

async function deviceCard(site: Site, device: StandIn, openId: string | null) {
  const {name, model, fw, radio, address, setupCode, recorder} = device;
  const id = idOf(site, device);
  const place = radio.network
    ? `On ${radio.network.ssid} at ${address.host}:${address.port}`
    : 'In its box';
  return `<section id="${id}" aria-label="${escaped(name)}">
    <h2>${escaped(name)}</h2>
    <p class="soft">${escaped(`${model} ${fw} · ${place}`)}</p>
    <div class="label" role="img" aria-label="Setup code as a QR label">${await QRCode.toString(setupCode, {type: 'svg'})}</div>
    <code>${escaped(setupCode)}</code>
    <p>${escaped(recorder.sensor.truth)}</p>
    ${switchForm(site, id, id === openId)}
  </section>`;
}

async function page(site: Site, hasApp: boolean, openId: string | null) {
  const cards = await Promise.all(
    site.devices.map(device => deviceCard(site, device, openId)),
  );
  const releases = site.catalog.releases.map(
    ({model, version}) => `${model} ${version}`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Mondev stand-ins</title><link rel="icon" href="data:,"><style>${STYLE}</style>
  <main><h1>Stand-in devices</h1>
  <p>The site's Wi-Fi is <strong>${escaped(site.wifi.ssid)}</strong>, and its password is <code>${escaped(site.wifi.password)}</code></p>
  ${hasApp ? '<p>In <a href="/" target="_blank">the app</a>, choose Discover to find the devices that are on the network. To set up a boxed one, choose Scan QR and paste its code, or show the camera a photo of its label.</p>' : ''}
  <div class="cards">${cards.join('')}
    <section id="${CATALOG}" aria-label="Firmware catalog"><h2>Firmware catalog</h2>
    <p class="soft">${escaped(releases.join(' · '))}</p>
    <code>${escaped(site.catalog.url)}</code>
    ${switchForm(site, CATALOG, openId === CATALOG)}</section>
  </div></main></html>`;
}

/** The page of QR labels and fault switches. */
export async function serveLabels(
  site: Site,
  hasApp: boolean,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (request.method !== 'POST') {
    const openId = new URLSearchParams(request.url?.split('?')[1]).get('open');
    const html = await page(site, hasApp, openId);
    return send(response, 200, 'text/html; charset=utf-8', html);
  }
  const body = await readBody(request, MAX_FORM_BYTES);
  const form = new URLSearchParams(body.toString());
  const id = form.get('of') ?? '';
  const chosen = Object.values(switchesOf(site, id))
    .flat()
    .find(({label}) => label === form.get('switch'));
  if (!chosen) {
    throw new Refusal(400, 'There is no such switch.');
  }
  await chosen.flip();
  response.writeHead(303, {Location: `${LABELS_PATH}?open=${id}#${id}`}).end();
}
