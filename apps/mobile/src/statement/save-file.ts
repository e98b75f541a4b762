import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onUserChange } from '../core/session/session-store';

const folder = new Directory(Paths.cache, 'shared');

// Another app may read a file long after the sheet has closed, so files stay until sign-out.
onUserChange(() => folder.exists && folder.delete());

/** Opens the system's share sheet, from which a file is saved or sent on. */
export async function saveFile(
  name: string,
  mimeType: string,
  content: ArrayBuffer,
): Promise<void> {
  const file = new File(folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
