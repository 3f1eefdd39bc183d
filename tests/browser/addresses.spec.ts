import { expect, test } from './preview';

test('a drive recorded offline gets its addresses on reconnect', async ({ preview }) => {
  await preview.selectControl('Network', 'offline');
  await preview.clickControl('Drive 3.2 mi and park');
  await preview.press('Drives', 'tab');
  await expect(preview.getText('Locating…')).toBeVisible();

  await preview.selectControl('Network', 'online');

  await expect(preview.getText(', Austin, TX')).toBeVisible();
  await expect(preview.getText('Locating…')).toBeHidden();
});
