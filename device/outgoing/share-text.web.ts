import { download } from '@/device/outgoing/download.web';

export async function shareText(text: string, title: string): Promise<void> {
  download(title.replace(/(?:\.txt)?$/, '.txt'), new Blob([text], { type: 'text/plain;charset=utf-8' }));
}
