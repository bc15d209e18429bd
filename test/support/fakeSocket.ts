import { EventEmitter } from 'node:events';

/** The sockets that the app has opened. A test delivers a server event with `sockets.at(-1).emit(name, payload)`. */
export const sockets = [];

export function io(url, options) {
  const socket = Object.assign(new EventEmitter(), {
    url,
    options,
    /** As in Socket.IO: false when the socket will not reconnect by itself. */
    active: true,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  sockets.push(socket);
  return socket;
}
