import type { CDPSession, Page } from '@playwright/test';

interface Phone {
  viewport: { width: number; height: number };
  /** Safe-area insets in points. */
  insets: { top: number; bottom: number };
}

export const LARGE_PHONE: Phone = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

export const SMALL_PHONE: Phone = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

const LAYOUT_DURATION_MS = 50;

/** Chromium keeps an emulation only while the session that set it is attached. */
const cdpSessions = new WeakMap<Page, CDPSession>();

export async function emulatePhone(page: Page, { viewport, insets }: Phone): Promise<void> {
  const cdpSession = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, cdpSession);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  // The preview reads the insets when a CSS transition ends.
  await page.evaluate(async (layoutDurationMs) => {
    const transitions = document
      .getAnimations()
      .filter((animation) => animation instanceof CSSTransition);
    await Promise.allSettled(transitions.map(({ finished }) => finished));
    await document.body.animate(null, layoutDurationMs).finished;
  }, LAYOUT_DURATION_MS);
}
