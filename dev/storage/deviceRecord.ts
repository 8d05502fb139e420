import type { PreviewState } from '../device/PreviewState';
import type { DatabaseRecord, PersistentDatabase } from './createPersistentDatabase';

interface DeviceRecord {
  state: PreviewState;
  database: DatabaseRecord;
}

const STORAGE_KEY = 'doselight.previewDevice';
const BULK_WRITE_ROW_COUNT = 200;
const BULK_WRITE_POLL_INTERVAL_MS = 50;

export function readDeviceRecord(): DeviceRecord | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as DeviceRecord | null;
}

/** Stops this page's autosave, since `record` replaces the one that the page has stored. */
export function replaceDeviceRecord(record: DeviceRecord): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(record));
}

/**
 * Saves now, after a bulk write, and when the page is hidden or unloads. A save reads the whole
 * database file, so one after every write would make the app seem slow with a long history.
 */
export async function startAutosave(
  state: PreviewState,
  database: PersistentDatabase,
): Promise<void> {
  let storedJson = localStorage.getItem(STORAGE_KEY);

  // True after the site's data was cleared, or after a newer tab has saved its device.
  function isRecordReplaced(): boolean {
    return localStorage.getItem(STORAGE_KEY) !== storedJson;
  }

  function writeRecord(): void {
    if (!isRecordReplaced() && !database.hasUnfinishedWrite()) {
      const json = JSON.stringify({
        state,
        database: database.createRecord(),
      } satisfies DeviceRecord);
      localStorage.setItem(STORAGE_KEY, json);
      storedJson = json;
    }
  }

  // In this order, the stored record refers to an existing snapshot wherever a reload interrupts.
  async function saveDevice(): Promise<void> {
    if (isRecordReplaced() || database.hasUnfinishedWrite()) {
      return;
    }
    await database.compactPatch();
    writeRecord();
    if (!isRecordReplaced()) {
      await database.deleteUnusedSnapshots();
    }
  }

  async function pollForBulkWrite(): Promise<void> {
    if (database.countChangedRows() >= BULK_WRITE_ROW_COUNT) {
      await saveDevice();
    }
    setTimeout(() => void pollForBulkWrite(), BULK_WRITE_POLL_INTERVAL_MS);
  }

  await saveDevice();
  window.addEventListener('pagehide', writeRecord);
  document.addEventListener('visibilitychange', writeRecord);
  void pollForBulkWrite();
}
