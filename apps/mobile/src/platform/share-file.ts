import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet. Another app may read the file after the sheet closes, so it stays until the next one. */
export async function shareFile(name: string, mimeType: string, content: ArrayBuffer): Promise<void> {
  forgetSharedFiles();
  folder().create();
  const file = new File(folder(), name);
  await file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}

const folder = () => new Directory(Paths.cache, 'shared');

export function forgetSharedFiles(): void {
  if (folder().exists) folder().delete();
}
