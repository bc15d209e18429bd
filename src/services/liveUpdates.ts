import { io } from 'socket.io-client';

import { API_URL } from '@/config/environment';

const REFUSAL_RETRY_DELAY_MS = 5000;

/**
 * Opens the session's socket and returns the function that closes it. `onStale` is called whenever the cached
 * quotes may differ from the server's.
 */
export function openLiveConnection(token: string, onStale: () => void): () => void {
  const socket = io(API_URL, { transports: ['websocket'], auth: { token }, forceNew: true });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself after a network failure, but not after the server refuses or ends a connection.
  function scheduleReconnect(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
  }

  // The server does not replay the events that a disconnected socket missed.
  socket.on('connect', onStale);
  socket.on('resourceChanged', ({ resource }: { resource: string }) => {
    if (resource === 'quotes') onStale();
  });
  socket.on('connect_error', (error) => {
    // The refetch receives a 401, which ends the session.
    if (error.message === 'unauthorized') onStale();
    else if (!socket.active) scheduleReconnect();
  });
  socket.on('disconnect', (reason) => {
    if (reason !== 'io server disconnect') return;
    onStale();
    scheduleReconnect();
  });

  return () => {
    clearTimeout(retryTimer);
    socket.removeAllListeners();
    socket.disconnect();
  };
}
