import {once} from 'node:events';
import {createServer, get} from 'node:http';
import {http} from './http';

test('a reply frees a device that takes one connection and would keep it open', async () => {
  const server = createServer((_, response) => response.end('{}'));
  server.maxConnections = 1;
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/`;
  try {
    await http.request({url, signal: new AbortController().signal});
    await new Promise(resolve => setTimeout(resolve, 50));
    // A download takes a connection of its own.
    const [download] = await once(get(url, {agent: false}), 'response');
    expect(download.statusCode).toBe(200);
  } finally {
    server.close();
    server.closeAllConnections();
  }
});
