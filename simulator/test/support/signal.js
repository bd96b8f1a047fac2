import { once } from 'node:events';
import net from 'node:net';

/**
 * One phone's mobile signal: a relay on the loopback address between it and a test's own server.
 * `cut()` refuses and drops connections; `fade()` swallows them, so that neither side is told.
 */
export async function startSignal(serverUrl) {
  let serverPort = new URL(serverUrl).port;
  let state = 'up';
  const links = new Set();

  const relay = net.createServer({ noDelay: true }, (phone) => {
    if (state === 'cut') return phone.destroy();
    const server = net.connect({ host: '127.0.0.1', port: serverPort, noDelay: true });
    const link = { ends: [phone, server], dead: state === 'faded' };
    links.add(link);
    phone.once('data', (request) => (link.isSocket = request.includes('/socket.io/')));
    for (const [from, to] of [link.ends, [server, phone]]) {
      from.on('data', (bytes) => link.dead || to.write(bytes));
      from.on('close', () => link.dead || to.end());
      from.on('error', () => {});
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function dropLinks(which = () => true) {
    for (const link of [...links].filter(which)) {
      link.ends.forEach((end) => end.destroy());
      links.delete(link);
    }
  }

  // A call on a dead connection would wait out its timeout in real time.
  const dropDeadCalls = () => dropLinks((link) => link.dead && !link.isSocket);

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    isUp: () => state === 'up',
    hasHangingCall: () => [...links].some((link) => link.dead && link.isSocket === false),
    cut() {
      state = 'cut';
      dropLinks();
    },
    fade() {
      state = 'faded';
      for (const link of links) link.dead = true;
      dropDeadCalls();
    },
    restore() {
      state = 'up';
      dropDeadCalls();
    },
    /** Closes the connections that `fade` left hanging, as their timeout would. */
    dropDeadLinks: () => dropLinks((link) => link.dead),
    pointAt(url) {
      serverPort = new URL(url).port;
    },
    close() {
      relay.close();
      dropLinks();
    },
  };
}
