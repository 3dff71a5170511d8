import { pressButton } from '../../dev/testing/interactions';
import { launchOnBriefing } from '../briefings/briefingSteps';

test('acceptance check 4: briefing shares as PDF', async () => {
  const { services } = await launchOnBriefing();

  await pressButton('Share');

  const sharedFiles = services.share.getSharedFiles();
  expect(sharedFiles).toEqual([
    {
      path: expect.stringMatching(/\/Sheaf briefing 2027 week 1\.pdf$/),
      mimeType: 'application/pdf',
      title: 'Sheaf briefing, week 1 of 2027',
    },
  ]);
  expect(services.files.readText(sharedFiles[0].path)).toMatch(
    /^%PDF-.*%%EOF\n$/s,
  );
});
