import Share from 'react-native-share';
import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' } },
}));

const FILE = {
  path: 'briefings/Week #1 é.pdf',
  mimeType: 'application/pdf',
  title: 'Week 1',
};

test('opens the share sheet with an encoded file URL', async () => {
  Share.open.mockResolvedValue({ success: true });
  expect(await share.shareFile(FILE)).toBe(true);
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/files/briefings/Week%20%231%20%C3%A9.pdf',
    type: 'application/pdf',
  });
});

test('closing the share sheet is not an error', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  expect(await share.shareFile(FILE)).toBe(false);
  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});
