import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export const formatLocalUrl = port => `http://${LOOPBACK_HOST}:${port}`;

/** Starts a Node server on loopback and resolves to its URL. Port 0 selects a free port. */
export const listenOnLoopback = async (server, port) => {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return formatLocalUrl(server.address().port);
};

export const isPortOpen = async (host, port) => {
  const socket = net.connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
};
