import fp from 'fastify-plugin';
import { networkOf } from './authentication.js';

const isLoopback = (address) => /^(::1$|(::ffff:)?127\.)/.test(address);

/** Caps open connections, sockets included: in all, and from one network. */
export default fp(async (app) => {
  const { maxConnections, maxConnectionsPerAddress, trustProxy } = app.config;
  app.server.maxConnections = maxConnections;

  // Behind a proxy every connection is the proxy's, and a loopback peer is a proxy or the operator.
  if (trustProxy.length > 0) return;
  const open = new Map();
  app.server.on('connection', (socket) => {
    if (isLoopback(socket.remoteAddress)) return;
    const network = networkOf(socket.remoteAddress);
    const count = open.get(network) ?? 0;
    if (count >= maxConnectionsPerAddress) return void socket.destroy();
    open.set(network, count + 1);
    socket.once('close', () => {
      if (open.get(network) > 1) open.set(network, open.get(network) - 1);
      else open.delete(network);
    });
  });
});
