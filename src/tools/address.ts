import type {Address} from 'types';

export const DEVICE_PORT = 80;

const OCTET = '(25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const IPV4 = new RegExp(`^${OCTET}(\\.${OCTET}){3}$`);
const LOCAL_IPV4 =
  /^(10|127|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\./;
/** One label that cannot be read as a number, or a name under a private suffix. */
const LOCAL_NAME =
  /^([a-z][a-z\d-]{0,62}|([a-z\d][a-z\d-]{0,62}\.){1,4}(local|lan|home|internal|home\.arpa))$/i;

export const isIpv4 = (host: string) => IPV4.test(host);

/** Plain HTTP goes to these hosts only. */
export const isLocalHost = (host: string) =>
  isIpv4(host) ? LOCAL_IPV4.test(host) : LOCAL_NAME.test(host);

export const addressText = ({host, port}: Address) =>
  port === DEVICE_PORT ? host : `${host}:${port}`;
