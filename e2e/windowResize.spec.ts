import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { emulatePhone, LARGE_PHONE } from './support/phones';
import { launchSettings } from './support/settings';

const SPLIT_SCREEN = { viewport: { width: 390, height: 410 }, insets: { top: 0, bottom: 34 } };

test('an open sheet keeps its title and buttons visible when the window is resized', async ({
  app,
  backend,
  page,
}) => {
  await launchSettings(app, { user: await backend.createUser() });
  await getButton(page, 'Delete account').click();

  for (const phone of [LARGE_PHONE, SPLIT_SCREEN, LARGE_PHONE]) {
    await emulatePhone(page, phone);
    await expect(page.getByRole('dialog').getByRole('heading')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  }
});
