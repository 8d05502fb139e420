import { useSyncExternalStore } from 'react';

interface OpenSheet {
  id: string;
  close: () => void;
}

let openSheets: OpenSheet[] = [];
const listeners = new Set<() => void>();

function setOpenSheets(sheets: OpenSheet[]): void {
  openSheets = sheets;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Puts `sheet` on top of the open sheets, and returns the function that removes it. */
export function registerSheet(sheet: OpenSheet): () => void {
  setOpenSheets([sheet, ...openSheets]);
  return () => setOpenSheets(openSheets.filter(openSheet => openSheet !== sheet));
}

/** Does nothing if the sheet's owner has already closed it. */
export function closeSheet(id: string): void {
  openSheets.find(sheet => sheet.id === id)?.close();
}

export function closeTopSheet(): void {
  openSheets[0]?.close();
}

export function useTopSheetId(): string | undefined {
  return useSyncExternalStore(subscribe, () => openSheets[0]?.id);
}
