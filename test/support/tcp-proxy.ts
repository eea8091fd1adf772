import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to the loopback server at `targetUrl`, so that a test can cause its outage. */
export async function startTcpProxy(targetUrl) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    const targetSocket = connect(Number(target.port), target.hostname);
    pipeline(socket, targetSocket, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function startOutage() {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `${target.protocol}//127.0.0.1:${server.address().port}`,
    startOutage,
    endOutage() {
      isAvailable = true;
    },
    close() {
      startOutage();
      server.close();
    },
  };
}
