import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { LOOPBACK_HOST } from './profiles';

const PROXIED_SERVICES = ['auth', 'firestore', 'functions'];

async function startPortProxy(emulatorPort) {
  const sockets = new Set();
  let fault = null;

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: LOOPBACK_HOST, port: emulatorPort, noDelay: true });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        if (fault !== 'silent') peer.end();
      });
    }
    client.on('data', (chunk) => fault !== 'silent' && upstream.write(chunk));
    upstream.on('data', (chunk) => {
      if (fault === 'lost-response') client.destroy();
      else if (fault !== 'silent') client.write(chunk);
    });
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address();

  async function setFault(nextFault) {
    // A connection that has dropped bytes cannot continue.
    if (nextFault === 'refused' || fault === 'silent')
      sockets.forEach((socket) => socket.destroy());
    fault = nextFault;
    if (fault === 'refused' && server.listening) await once(server.close(), 'close');
    if (fault !== 'refused' && !server.listening) {
      await once(server.listen(port, LOOPBACK_HOST), 'listening');
    }
  }

  return { port, setFault };
}

/**
 * Starts a TCP proxy on loopback in front of each of a profile's emulators. The returned `profile`
 * has the proxies' ports. `setFault(fault, services)` takes one of:
 * - `refused`: open connections are cut and nothing listens
 * - `silent`: connections are accepted and no byte passes
 * - `lost-response`: a request reaches the emulator, and the connection is cut as it answers
 * - `null`: traffic passes
 */
export async function startFaultProxy(profile) {
  const proxies = {};
  const ports = { ...profile.ports };
  for (const service of PROXIED_SERVICES) {
    proxies[service] = await startPortProxy(profile.ports[service]);
    ports[service] = proxies[service].port;
  }
  const setFault = (fault, services = PROXIED_SERVICES) =>
    Promise.all(services.map((service) => proxies[service].setFault(fault)));
  return { profile: { ...profile, ports }, setFault, close: () => setFault('refused') };
}
