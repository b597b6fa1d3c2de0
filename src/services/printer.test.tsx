import { printAsync } from 'expo-print';

import { devicePrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const DOCUMENT = { html: '<p></p>', pageSize: { width: 595, height: 842 } };

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

test('cancelling the print dialog is no error', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(devicePrinter.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(devicePrinter.printDocument(DOCUMENT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
