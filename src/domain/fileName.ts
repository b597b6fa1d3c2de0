const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|%#[\]\s]+/g;

/** Builds a file name from user text, valid on Android, iOS and Windows and safe in a file URL. */
export function createFileName(title: string, extension: string): string {
  const baseName = title.replace(RESERVED_CHARACTERS, ' ').replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || 'Tideover'}.${extension}`;
}
