export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  text(): Promise<string>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}
