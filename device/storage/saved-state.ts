import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { NewerFormatError } from '@/device/storage/storage-error';
import { FORMAT_VERSION, STORED, type Stored } from '@/lib/library/stored';

type SavedKey = 'settings' | 'recents' | 'reading' | 'reloadedFor';

export function toStoredText(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Gives null for text that is missing or damaged. The caller checks the value's shape. */
export function fromStoredText(text: string | null): Stored | null {
  const stored = parsedJson(text ?? '');
  if (!v.is(STORED, stored)) return null;
  if (stored.version > FORMAT_VERSION) throw new NewerFormatError(`Stored in format ${stored.version}`);
  return stored;
}

export function parsedJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Fails where the storage does, since a value that cannot be read just now is not missing. */
export async function loadStored(key: SavedKey): Promise<Stored | null> {
  return fromStoredText(await AsyncStorage.getItem(key));
}

/** For values that have one shape in every format, and whose defaults will do when they cannot be read. */
export async function loadSaved(key: SavedKey): Promise<unknown> {
  return (await loadStored(key).catch(() => null))?.value ?? null;
}

export function save(key: SavedKey, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, toStoredText(value));
}

export function forget(key: SavedKey): Promise<void> {
  return AsyncStorage.removeItem(key);
}
