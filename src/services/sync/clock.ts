import { type DeviceStorage, readJson, STORAGE_PREFIX } from '../deviceStorage';

const STORAGE_KEY = `${STORAGE_PREFIX}clock`;

// The Date header has whole seconds and arrives after network latency, so a smaller difference is noise.
const OFFSET_TOLERANCE_MS = 2000;
const DATE_TRUNCATION_MS = 500;

/** How far a timestamp may be ahead of the server's time. */
const MAX_LEAD_MS = 15 * 60 * 1000;

interface ClockState {
  serverClockOffsetMs: number;
  previousTimestampMs: number;
}

export interface SyncClock {
  /** Takes the Date header of a response. */
  observeServerDate: (date: string) => void;
  /** The server's time, but later than `knownUpdatedAt` and than this device's previous timestamp. */
  createTimestamp: (knownUpdatedAt?: string) => string;
  /** Whether `timestamp` exceeds the last Date header of this launch by more than MAX_LEAD_MS, or none has arrived. */
  isAheadOfServer: (timestamp: string) => boolean;
}

export async function openSyncClock(
  storage: DeviceStorage,
  getDeviceTimeMs = () => Date.now(),
): Promise<SyncClock> {
  const state = (await readJson<ClockState>(storage, STORAGE_KEY)) ?? {
    serverClockOffsetMs: 0,
    previousTimestampMs: 0,
  };
  let serverTimeMs = 0;

  function updateState(changes: Partial<ClockState>): void {
    storage
      .setItem(STORAGE_KEY, JSON.stringify(Object.assign(state, changes)))
      .catch((error) => console.warn(`Could not persist ${STORAGE_KEY}`, error));
  }

  return {
    observeServerDate(date) {
      serverTimeMs = Date.parse(date) + DATE_TRUNCATION_MS;
      const measuredOffsetMs = serverTimeMs - getDeviceTimeMs();
      if (Math.abs(measuredOffsetMs - state.serverClockOffsetMs) > OFFSET_TOLERANCE_MS) {
        updateState({
          serverClockOffsetMs: Math.abs(measuredOffsetMs) > OFFSET_TOLERANCE_MS ? measuredOffsetMs : 0,
        });
      }
      // A timestamp from a clock that was set forward would otherwise be the floor of all later ones.
      if (state.previousTimestampMs > serverTimeMs + MAX_LEAD_MS) {
        updateState({ previousTimestampMs: serverTimeMs });
      }
    },

    createTimestamp(knownUpdatedAt) {
      const timestampMs = Math.max(
        getDeviceTimeMs() + state.serverClockOffsetMs,
        state.previousTimestampMs + 1,
        knownUpdatedAt ? Date.parse(knownUpdatedAt) + 1 : 0,
      );
      updateState({ previousTimestampMs: timestampMs });
      return new Date(timestampMs).toISOString();
    },

    isAheadOfServer: (timestamp) => Date.parse(timestamp) > serverTimeMs + MAX_LEAD_MS,
  };
}
