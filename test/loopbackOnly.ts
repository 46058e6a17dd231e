import net from 'node:net';

const LOOPBACK = /^(127\.\d+\.\d+\.\d+|localhost|::1)$/;
const GUARDED = Symbol.for('mondev.loopbackOnly');

/** Fails any TCP connection that a test aims outside this machine, before it is made. */
if (!net.Socket.prototype[GUARDED]) {
  const connect = net.Socket.prototype.connect;
  net.Socket.prototype[GUARDED] = true;
  net.Socket.prototype.connect = function (...args) {
    const [first, second] = Array.isArray(args[0]) ? args[0] : args;
    const host = typeof first === 'object' ? first.host : second;
    if (typeof host === 'string' && !LOOPBACK.test(host)) {
      throw new Error(`Tests stay on loopback, and ${host} is not.`);
    }
    return connect.apply(this, args);
  };
}
