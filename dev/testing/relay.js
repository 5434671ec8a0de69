import {once} from 'node:events';
import {connect, createServer} from 'node:net';

const USUAL_PORTS = {'postgres:': 5432, 'postgresql:': 5432, 'http:': 80};

/**
 * A TCP relay to the service at an address, and the `url` that leads through
 * it. While it is frozen, the service seems to take connections and say nothing.
 */
export async function startRelay(address) {
  const {hostname, port, protocol} = new URL(address);
  const sockets = new Set();
  let isFrozen = false;

  function forward(from, to) {
    sockets.add(from);
    from
      .on('data', bytes => to.write(bytes))
      .on('error', () => to.destroy())
      .on('close', () => {
        sockets.delete(from);
        to.end();
      });
    if (isFrozen) {
      from.pause();
    }
  }
  const relay = createServer(caller => {
    const service = connect(port || USUAL_PORTS[protocol], hostname);
    forward(caller, service);
    forward(service, caller);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(address);
  url.host = `127.0.0.1:${relay.address().port}`;

  return {
    url: url.href,
    async whileFrozen(work) {
      isFrozen = true;
      sockets.forEach(socket => socket.pause());
      try {
        return await work();
      } finally {
        isFrozen = false;
        sockets.forEach(socket => socket.resume());
      }
    },
    async close() {
      sockets.forEach(socket => socket.destroy());
      await once(relay.close(), 'close');
    },
  };
}
