import {isLocalHost} from './address';

test.each(['10.0.0.7', '172.31.1.1', '127.0.0.1', 'fridge', 'l200-1.local'])(
  '%s is local',
  host => expect(isLocalHost(host)).toBe(true),
);

test.each([
  '172.32.0.1',
  '10.0.0.256',
  '010.0.0.1',
  '134744072',
  '0x8080808',
  'example.com',
  '10.0.0.1@example.com',
  'a.local/path',
  '',
])('"%s" is not', host => expect(isLocalHost(host)).toBe(false));
