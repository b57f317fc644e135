import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { createTranslator } from '@/i18n/createTranslator';

import { METRO_URL } from '../addresses';
import type { Scene, SceneTools } from './Scene';

const VIEWPORT = { width: 390, height: 844 };
/** The status bar and the home bar of a phone of that size. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const STEP_TIMEOUT_MS = 60_000;
const ANIMATION_DURATION_MS = 700;

function createTools(browser: Browser, page: Page, outputDirectory: string): SceneTools {
  return {
    page,
    async capture(name) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      // A lazy image never completes while it is off screen or on a covered screen.
      await page.evaluate(() => [...document.images].forEach((image) => (image.loading = 'eager')));
      await page.waitForFunction(() => [...document.images].every((image) => image.complete));
      await page.screenshot({ path: path.join(outputDirectory, `app-${name}.png`) });
    },
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),
    fill: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    openOtherPhone: (login) => openScene(browser, { name: 'other-phone', login }, outputDirectory),
  };
}

async function signIn(
  { page, fill, press }: SceneTools,
  { login, language = 'en' }: Omit<Scene, 'run'>,
) {
  if (!login) return;
  const translate = createTranslator(language);

  if (login === 'new') {
    await press(translate('auth.createAccountLink'), 'link');
    await fill(translate('auth.displayName'), 'Yuri Choi');
    await fill(translate('auth.email'), `yuri.${randomUUID().slice(0, 6)}@example.com`);
    await fill(translate('auth.password'), randomUUID());
    await press(translate('auth.acceptTerms'), 'checkbox');
    await press(translate('auth.createAccount'));
  } else {
    await fill(translate('auth.email'), login.email);
    await fill(translate('auth.password'), login.password);
    await press(translate('auth.signIn'));
  }
  await page.getByRole('tab', { name: translate('common.libraryTab') }).waitFor();
}

/** Opens the preview as a phone of its own, and signs in. The caller closes the page's context. */
export async function openScene(
  browser: Browser,
  scene: Omit<Scene, 'run'>,
  outputDirectory: string,
) {
  const context = await browser.newContext({
    viewport: { ...VIEWPORT, width: scene.width ?? VIEWPORT.width },
    deviceScaleFactor: 2,
    colorScheme: scene.colorScheme,
    locale: scene.language ?? 'en',
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  const page = await context.newPage();
  page.on('console', (message) => {
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkLog)
      console.error(`${scene.name}: ${message.text().slice(0, 300)}`);
  });
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  // Fast Refresh would interrupt the scene whenever a source file is saved.
  await page.routeWebSocket(/\/hot$/, () => undefined);
  await page.goto(METRO_URL);

  const tools = createTools(browser, page, outputDirectory);
  await signIn(tools, scene);
  return tools;
}
