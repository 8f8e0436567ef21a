import { SAMPLE_SCHEDULE } from '@/data/sample-schedule';
import type { IncomingFile } from '@/device/incoming/incoming-file';

/** No other app can send a file to a web page: there the picker is the way in, and `#sample` opens the sample once. */
export function listenForFiles(): IncomingFile | null {
  if (globalThis.location?.hash !== '#sample') return null;
  history.replaceState(null, '', location.pathname);
  return { uri: null, name: SAMPLE_SCHEDULE.fileName, content: SAMPLE_SCHEDULE.text };
}

export async function clearIncomingLeftovers(): Promise<void> {}
