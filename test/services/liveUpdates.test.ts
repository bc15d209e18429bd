import { openLiveConnection } from '@/services/liveUpdates';

import { sockets } from '../support/fakeSocket';

function openConnection() {
  const onStale = jest.fn();
  const close = openLiveConnection('session-token', onStale);
  return { onStale, close, socket: sockets.at(-1) };
}

function refuseConnection(socket, message) {
  socket.active = false;
  socket.emit('connect_error', new Error(message));
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('openLiveConnection', () => {
  it('uses the websocket transport and keeps the token out of the URL', () => {
    const { socket } = openConnection();
    expect(socket.options).toMatchObject({ transports: ['websocket'], auth: { token: 'session-token' } });
    expect(socket.url).not.toContain('session-token');
  });

  it.each([
    ['connect', undefined, 1],
    ['resourceChanged', { resource: 'quotes' }, 1],
    ['resourceChanged', { resource: 'estimates' }, 0],
    ['disconnect', 'io server disconnect', 1],
    ['disconnect', 'transport close', 0],
  ])('on %s with %j calls onStale %i times', (eventName, payload, expectedCount) => {
    const { socket, onStale } = openConnection();
    socket.emit(eventName, payload);
    expect(onStale).toHaveBeenCalledTimes(expectedCount);
  });

  it('reconnects after the server refuses with service_unavailable', () => {
    const { socket } = openConnection();
    refuseConnection(socket, 'service_unavailable');
    jest.runAllTimers();
    expect(socket.connect).toHaveBeenCalledTimes(1);
  });

  it('refetches instead of reconnecting when the token is refused', () => {
    const { socket, onStale } = openConnection();
    refuseConnection(socket, 'unauthorized');
    jest.runAllTimers();
    expect(onStale).toHaveBeenCalledTimes(1);
    expect(socket.connect).not.toHaveBeenCalled();
  });

  it('leaves a network failure to the reconnection of Socket.IO', () => {
    const { socket } = openConnection();
    socket.emit('connect_error', new Error('websocket error'));
    jest.runAllTimers();
    expect(socket.connect).not.toHaveBeenCalled();
  });

  it('cancels a scheduled reconnection when closed', () => {
    const { socket, close } = openConnection();
    refuseConnection(socket, 'service_unavailable');
    close();
    jest.runAllTimers();
    expect(socket.disconnect).toHaveBeenCalledTimes(1);
    expect(socket.connect).not.toHaveBeenCalled();
  });

  it('ignores events after it is closed', () => {
    const { socket, close, onStale } = openConnection();
    close();
    socket.emit('resourceChanged', { resource: 'quotes' });
    expect(onStale).not.toHaveBeenCalled();
  });
});
