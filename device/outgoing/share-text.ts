import { Share } from 'react-native';

export async function shareText(text: string, title: string): Promise<void> {
  // A mail app takes its subject from `title` on Android and from `subject` on iOS.
  await Share.share({ message: text, title }, { subject: title, dialogTitle: title });
}
