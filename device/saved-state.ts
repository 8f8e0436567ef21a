import AsyncStorage from '@react-native-async-storage/async-storage';

type SavedKey = 'settings' | 'recents' | 'reading' | 'reloadedFor';

const FORMAT_VERSION = 1;

export function toStoredText(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Null for anything that this version did not write. The caller checks the value's shape. */
export async function fromStoredText(text: Promise<string | null>): Promise<unknown> {
  try {
    const stored = JSON.parse((await text) ?? 'null');
    return stored?.version === FORMAT_VERSION ? (stored.value ?? null) : null;
  } catch {
    return null;
  }
}

export function fieldsOf(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

export function loadSaved(key: SavedKey): Promise<unknown> {
  return fromStoredText(AsyncStorage.getItem(key));
}

export function save(key: SavedKey, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, toStoredText(value));
}

export function forget(key: SavedKey): Promise<void> {
  return AsyncStorage.removeItem(key);
}
