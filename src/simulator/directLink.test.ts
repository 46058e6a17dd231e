import {startSite} from '../../standin';
import {afterTest} from '../../test/app';
import {createNodePlatform} from '../../test/nodePlatform';
import {DirectLink, Site} from '.';

const NOW = Date.UTC(2026, 2, 10, 9);

/** What the platform gives for a status, a download and an upload. */
async function outcomesOn(site, faults) {
  afterTest(() => site.close());
  const {http, disk} = createNodePlatform(site);
  const device = await site.add({kind: 'fridge', faults});
  device.setFiles({'a b.csv': '0123456789'.repeat(10)});
  const url = path => `${device.origin}/api/${path}`;
  const limit = () => ({
    signal: AbortSignal.timeout(
      faults.silent || faults.download === 'stalls' ? 1000 : 30_000,
    ),
  });
  const calls = [
    () => http.request({url: url('status'), ...limit()}),
    async () => [
      await disk.download(url('files/a%20b.csv'), 'copy', limit()),
      disk.text('copy'),
    ],
    () =>
      http.request({
        url: url('ota'),
        method: 'POST',
        data: new ArrayBuffer(9),
        headers: {'X-SHA256': 'ab'},
        ...limit(),
      }),
  ];
  const outcomes = [];
  for (const call of calls) {
    outcomes.push(await call().catch(() => 'fails'));
  }
  return outcomes;
}

test.each([
  {},
  {powerOff: true},
  {silent: true},
  {badReply: 'redirect'},
  {badReply: 'error'},
  ...[
    'cutOff',
    'cutOffUnannounced',
    'stalls',
    'notFound',
    'html',
    'halfZeros',
  ].map(download => ({download})),
  ...['refuses', 'cutOff', 'resetsAfterLastByte'].map(ota => ({ota})),
])('with %j the direct link gives what real sockets give', async faults => {
  const options = {now: () => NOW};
  const [direct, real] = await Promise.all([
    outcomesOn(new Site(new DirectLink(), options), faults),
    outcomesOn(await startSite(options), faults),
  ]);
  expect(direct).toEqual(real);
});
