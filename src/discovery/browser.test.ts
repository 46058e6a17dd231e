import {eventually, startTestApp} from '../../test/app';

test('a burst of records is passed on a few at a time, in order and in full', async () => {
  const {app, platform} = await startTestApp();
  const hosts = Array.from({length: 200}, (_, index) => `127.0.9.${index}`);
  const heard = [];
  app.services.discovery.search(({address}) => heard.push(address.host));
  for (const host of hosts) {
    const record = {name: host, hostname: null, port: 80, txt: {}};
    platform.mdns.report({...record, addresses: [host]});
  }
  await Promise.resolve();
  expect(heard).toEqual(hosts.slice(0, 16));
  await eventually(() => expect(heard).toEqual(hosts));
});
