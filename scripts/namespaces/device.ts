/** A stand-in logger on port 80 of every address that its namespace has. */
import {answer} from 'simulator/api';
import {startSite} from '../../standin';
import {sockets} from '../../standin/wire';

const [serial, name] = process.argv.slice(2);

void (async () => {
  const site = await startSite();
  const device = await site.add({kind: 'fridge', serial, name, logDays: 1});
  await sockets.listen({host: '0.0.0.0', port: 80}, connection =>
    answer(device, 'site', connection),
  );
})();
