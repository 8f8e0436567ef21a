import { getDocumentAsync } from 'expo-document-picker';

import type { IncomingFile } from '@/device/incoming/incoming-file';
import { ReadError } from '@/lib/io/read-error';

/** Gives null when the user picks nothing. */
export async function pickFile(): Promise<IncomingFile | null> {
  try {
    // No two providers agree on a schedule's type, so any will do. The picker's own copy would block Android's main thread.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false, base64: false });
    if (!assets?.length) return null;
    const { uri, name, size, file } = assets[0];
    if (!file) return { uri, name, size };
    URL.revokeObjectURL(uri);
    return { uri: null, name, size, content: file };
  } catch (error) {
    // A second tap while the picker is opening.
    if (Object(error).code === 'ERR_PICKING_IN_PROGRESS') return null;
    throw new ReadError('NOT_DOWNLOADED');
  }
}
