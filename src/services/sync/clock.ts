import { type DeviceStorage, STORAGE_PREFIX } from '../deviceStorage';

const STORAGE_KEY = `${STORAGE_PREFIX}clock`;

// The Date header has whole seconds and arrives after network latency, so a smaller difference is noise.
const OFFSET_TOLERANCE_MS = 2000;
const DATE_TRUNCATION_MS = 500;

export interface SyncClock {
  /** Takes the Date header of a response. */
  observeServerDate: (date: string) => void;
  /** The server's time, but later than `knownUpdatedAt` and than this device's previous timestamp. */
  createTimestamp: (knownUpdatedAt?: string) => string;
}

export async function openSyncClock(
  storage: DeviceStorage,
  getDeviceTimeMs = () => Date.now(),
): Promise<SyncClock> {
  const storedState = await storage.getItem(STORAGE_KEY);
  const state: { serverClockOffsetMs: number; previousTimestampMs: number } = storedState
    ? JSON.parse(storedState)
    : { serverClockOffsetMs: 0, previousTimestampMs: 0 };
  const persistState = () => void storage.setItem(STORAGE_KEY, JSON.stringify(state));

  return {
    observeServerDate(date) {
      const measuredOffsetMs = Date.parse(date) + DATE_TRUNCATION_MS - getDeviceTimeMs();
      if (Math.abs(measuredOffsetMs - state.serverClockOffsetMs) > OFFSET_TOLERANCE_MS) {
        state.serverClockOffsetMs = Math.abs(measuredOffsetMs) > OFFSET_TOLERANCE_MS ? measuredOffsetMs : 0;
        persistState();
      }
    },

    createTimestamp(knownUpdatedAt) {
      state.previousTimestampMs = Math.max(
        getDeviceTimeMs() + state.serverClockOffsetMs,
        state.previousTimestampMs + 1,
        knownUpdatedAt ? Date.parse(knownUpdatedAt) + 1 : 0,
      );
      persistState();
      return new Date(state.previousTimestampMs).toISOString();
    },
  };
}
