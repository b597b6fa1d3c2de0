import type { FileTransfer } from '@/services/fileTransfer';
import type { Printer } from '@/services/printer';

function createBlobUrl(text: string, type: string): string {
  return URL.createObjectURL(new Blob([text], { type }));
}

/** The browser's print dialog also offers "Save as PDF". */
function openForPrinting(url: string): void {
  const printWindow = window.open(url);
  printWindow?.addEventListener('load', () => printWindow.print());
}

export const browserPrinter: Printer = {
  printDocument: async ({ html }) => openForPrinting(createBlobUrl(html, 'text/html')),
  renderPdf: async ({ html }) => createBlobUrl(html, 'text/html'),
};

export const browserFileTransfer: FileTransfer = {
  async shareText(fileName, _type, text) {
    const link = document.createElement('a');
    link.href = createBlobUrl(text, 'application/octet-stream');
    link.download = fileName;
    link.click();
  },

  sharePdf: async (_fileName, sourceUri) => openForPrinting(sourceUri),

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),

  // Downloads belong to the user, so the preview has no cache to clear.
  deleteCachedFiles: async () => {},
};
