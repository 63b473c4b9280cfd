import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFiles } from '../../src/services/files';
import { createSharing } from '../../src/services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CARD = { fileName: 'card.png', mimeType: 'image/png' };
const sharing = createSharing();

function createCapture(contents) {
  const capture = new File(Paths.cache, 'capture.png');
  capture.create();
  capture.write(contents);
  return capture;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('an export is shared by its file URL and MIME type', async () => {
  const uri = await createFiles().writeExport('logs.csv', 'day,time');

  await sharing.shareFile({ uri, fileName: 'logs.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenLastCalledWith(uri, { mimeType: 'text/csv' });
  expect(await getSharedFile().text()).toBe('day,time');
});

test('a capture without a URL scheme is shared as a file URL under fileName', async () => {
  const path = createCapture('pixels').uri.replace('file://', '');

  await sharing.shareFile({ uri: path, ...CARD });

  expect(getSharedFile().uri).toMatch(/^file:\/\/.*\/exports\/card\.png$/);
});

test('a second capture replaces the first', async () => {
  await sharing.shareFile({ uri: createCapture('first').uri, ...CARD });

  await sharing.shareFile({ uri: createCapture('second').uri, ...CARD });

  expect(await getSharedFile().text()).toBe('second');
});
