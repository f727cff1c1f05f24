import { printAsync } from 'expo-print';

import { expoPrinting } from './expoPrinting';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-sharing', () => ({}));

function printWithError(code) {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
  return expoPrinting.printDocument({ fileName: 'Report.pdf', html: '<p>Report</p>' });
}

test('a cancelled print dialog is not an error', async () => {
  await expect(printWithError('ERR_PRINT_INCOMPLETE')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  await expect(printWithError('ERR_PRINTING_JOB_FAILED')).rejects.toThrow('JOB_FAILED');
});
