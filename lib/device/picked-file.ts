export interface PickedFile {
  /** In bytes, known before reading. */
  size: number;
  text: () => Promise<string>;
}
