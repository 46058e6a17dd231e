import {createResolver} from './browse';

const name = 'Tank 1._mondev._tcp.local';
const ttl = 120;
const address = (data: string) =>
  ({type: 'A', name: 'T1.local', ttl, data}) as const;

function resolver() {
  const [records, questions] = [[], []];
  const {hear} = createResolver(
    record => records.push(record),
    asked => questions.push(...asked.map(({type}) => type)),
  );
  return {hear, records, questions};
}

test('asks once for what is missing, and follows a new address', () => {
  const {hear, records, questions} = resolver();
  hear([{type: 'PTR', name: '_mondev._tcp.local', ttl, data: name}]);
  expect([questions, records]).toEqual([['SRV', 'TXT'], []]);
  hear([{type: 'SRV', name, ttl, data: {target: 't1.local', port: 80}}]);
  hear([{type: 'TXT', name, ttl, data: [Buffer.from('serial=a=b')]}]);
  hear([address('10.0.0.5')]);
  hear([address('10.0.0.6')]);
  expect(questions).toEqual(['SRV', 'TXT', 'A']);
  expect(records.at(-1)).toEqual({
    name: 'Tank 1',
    hostname: 't1.local',
    port: 80,
    addresses: ['10.0.0.6'],
    txt: {serial: 'a=b'},
  });
});

test('ignores goodbyes and other services', () => {
  const {hear, records, questions} = resolver();
  const data = {target: 't1.local', port: 80};
  hear([
    {type: 'SRV', name, ttl: 0, data},
    {type: 'SRV', name: 'Printer._ipp._tcp.local', ttl, data},
    address('10.0.0.5'),
  ]);
  expect([questions, records]).toEqual([[], []]);
});
