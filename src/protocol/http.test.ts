import axios from 'axios';
import {http} from 'platform/http';
import {createServer} from 'node:http';
import {afterTest} from '../../test/app';
import {withDeadline} from './deadline';
import {readJson, send} from './http';
import {networksSchema} from './replies';

test('a network named in another encoding leaves the rest of the list', async () => {
  const list = ['Caf\u00e9', 'Home'].map(ssid => ({
    ssid,
    rssi: -50,
    secure: true,
  }));
  const server = createServer((_, reply) =>
    reply.end(Buffer.from(JSON.stringify(list), 'latin1')),
  );
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  afterTest(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}/`;
  const request = jest.spyOn(axios.Axios.prototype, '_request');
  const {value} = await withDeadline(20000, undefined, async deadline => {
    const reply = await send(http, deadline, {url});
    return readJson(reply, networksSchema);
  });
  expect(value.map(({ssid}) => ssid)).toEqual(['Caf\ufffd', 'Home']);
  // React Native's own text mode would give nothing.
  const {config} = await request.mock.results[0].value;
  expect(config.responseType).toBe('arraybuffer');
});
