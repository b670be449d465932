import { join } from 'node:path';

export function recording(path) {
  if (!process.env.RECORDINGS_DIR) throw new Error('Set RECORDINGS_DIR to the recordings folder.');
  return join(process.env.RECORDINGS_DIR, path);
}
