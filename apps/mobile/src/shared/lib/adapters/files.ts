export type FileAdapter = {
  /** Opens a picked document or photo as a part for FormData. */
  openFile: (uri: string) => Promise<Blob>;
  /** Offers a new file through the system share sheet. */
  shareFile: (file: {
    name: string;
    mimeType: string;
    content: Uint8Array<ArrayBuffer>;
  }) => Promise<void>;
};
