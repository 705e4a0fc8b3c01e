import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import path from 'node:path';

import type { AppDriver } from './AppDriver';
import { getButton } from './locators';
import { REPOSITORY_DIRECTORY } from './servers';

export function getSamplePhotoPath(sample: string, angle: string): string {
  return path.join(REPOSITORY_DIRECTORY, 'server/dev/samples', sample, `${angle}.jpg`);
}

/** `angleName` is a slot's label, such as `Front`. Without it, every slot matches. */
export function getSlots(page: Page, angleName = '\\w+'): Locator {
  return page.getByRole('button', { name: new RegExp(`^${angleName} photo, `) });
}

/** The tips open on the first press of a slot or of "Take photos" after a launch. */
async function skipTipsBefore(page: Page, nextControl: Locator): Promise<void> {
  const skipButton = getButton(page, 'Skip');
  await expect(skipButton.or(nextControl)).toBeVisible();
  if (await skipButton.isVisible()) {
    await skipButton.click();
  }
}

/** Starts from an empty Capture tab, and ends there. `slotCount` is the plan's. */
export async function takeSamplePhotos(page: Page, slotCount: number): Promise<void> {
  await getButton(page, 'Take photos').click();
  await skipTipsBefore(page, getButton(page, 'Take photo'));
  for (let position = 1; position <= slotCount; position++) {
    await expect(page.getByRole('heading', { name: `${position} of ${slotCount}` })).toBeVisible();
    await getButton(page, 'Take photo').click();
  }
  await expect(getButton(page, 'Next')).toBeVisible();
}

/** Fills the slot `angleName`, and then the empty ones, from the gallery. */
export async function pickPhotos(
  page: Page,
  angleName: string,
  files: Parameters<FileChooser['setFiles']>[0]
): Promise<void> {
  await getSlots(page, angleName).click();
  await skipTipsBefore(page, getButton(page, 'Choose from gallery'));
  const fileChooserEvent = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooserEvent).setFiles(files);
}

/** Starts from the Capture tab with its photos, and ends on Build details. */
export async function fillBuildDetails(
  page: Page,
  title: string,
  themeName = 'Creator'
): Promise<void> {
  await getButton(page, 'Next').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, 'Theme, Choose a theme').click();
  await page.getByRole('radio', { name: themeName }).click();
  await expect(getButton(page, `Theme, ${themeName}`)).toBeVisible();
}

/** Starts from any tab, and ends on Build details with Generate ready to press. */
export async function prepareBuild(app: AppDriver, title: string): Promise<void> {
  await app.openTab('Capture');
  await expect(getSlots(app.page, 'Front')).toBeVisible();
  await takeSamplePhotos(app.page, await getSlots(app.page).count());
  await fillBuildDetails(app.page, title);
}
