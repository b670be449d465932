import { MINUTE } from '@evenhand/contracts';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, TextFile } from './files.types';

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: ['.csv', 'text/*'], base64: false });
  return assets?.[0]?.file ?? null;
}

/** Downloads the file. */
export async function offerFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}
