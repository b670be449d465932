import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, TextFile } from './files.types';

/** Null if the user backs out. Any file can be picked, since apps disagree on the type of a CSV. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, text: () => file.text() };
}

/** Opens the share sheet, from which the file can be saved or sent. */
export async function offerFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
