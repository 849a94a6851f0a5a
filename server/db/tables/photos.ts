export interface PhotoTables {
  photos: {
    url: string;
    uploadedBy: string | null;
    large: Uint8Array;
    small: Uint8Array;
    /** When to look whether any store or item still shows it. */
    checkAt: string;
  };
}
