import { printAsync } from 'expo-print';
import { printer } from '@/platform/printer';

test('a phone prints the page on the chosen paper', async () => {
  await printer.print('<p>Ana</p>', 'a4');
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Ana</p>', width: 595, height: 842 }),
  );
});

test('closing the print window is no failure, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.print('', 'letter')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printer.print('', 'letter')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
