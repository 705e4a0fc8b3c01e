import type { Locator, Page } from '@playwright/test';

import { getSamplePhotoPath } from './capture';
import { getButton } from './locators';

/** Without `title`, every rendered card of Explore matches. */
export function getFeedCard(page: Page, title = '.+'): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}, by @`) });
}

/** A segment of a segmented control. */
export function getSegment(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true });
}

/** Starts from Profile setup or the profile editor, without an avatar. */
export async function pickAvatar(page: Page): Promise<void> {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await getButton(page, 'Add a profile photo').click();
  await (await fileChooserEvent).setFiles(getSamplePhotoPath('robot-friend', 'front'));
  await getButton(page, 'Change profile photo').waitFor();
}
