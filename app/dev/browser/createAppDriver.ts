import type { Language } from '@tandem/core';
import type { ParseKeys, TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';
import { createI18n } from '../../src/i18n/createI18n';
import type { FakeDeviceControls } from '../device/createFakeDevice';
import type { RequestPattern } from '../device/requestPattern';
import { createIdleWaiter } from './createIdleWaiter';

type ControlName = keyof FakeDeviceControls;

/** Operates the app in a browser page as a member does. A `key` is a translation key, so steps work in each language. */
export interface AppDriver {
  page: Page;
  t: TFunction;
  /** Presses the control whose label is the key's text or, failing that, the first whose label contains it. */
  press: (key: ParseKeys) => Promise<void>;
  /** Like `press`, for a label that comes from data or has parameters. */
  pressLabel: (label: string | RegExp) => Promise<void>;
  fill: (key: ParseKeys, text: string) => Promise<void>;
  waitForText: (key: ParseKeys) => Promise<void>;
  waitUntilIdle: () => Promise<void>;
  /** Calls one of the fake device's controls. The arguments must be JSON. */
  controlDevice: <Name extends ControlName>(name: Name, ...args: Parameters<FakeDeviceControls[Name]>) => Promise<void>;
  /** Leaves matching requests unanswered, for a loading state. */
  holdRequests: (pattern: RequestPattern) => Promise<void>;
  /** Answers matching requests with the API's internal error. */
  failRequests: (pattern: RequestPattern) => Promise<void>;
  /** A cold start, which locks a signed-in app. It ends `holdRequests` and `failRequests`. */
  restart: () => Promise<void>;
}

const PRESSABLE_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'combobox'] as const;

export const LOAD_TIMEOUT_MS = 60_000;

function findPressables(page: Page, name: string | RegExp, exact: boolean): Locator {
  return PRESSABLE_ROLES.map((role) => page.getByRole(role, { name, exact })).reduce((all, other) => all.or(other));
}

export function createAppDriver(page: Page, language: Language): AppDriver {
  const { t } = createI18n(language);
  const translate = (key: ParseKeys): string => t(key);
  const waitUntilIdle = createIdleWaiter(page);

  async function pressLabel(label: string | RegExp): Promise<void> {
    const partialMatch = findPressables(page, label, false).first();
    await partialMatch.waitFor().catch((cause: unknown) => {
      throw new Error(`no control has label "${String(label)}"`, { cause });
    });
    const exactMatches = findPressables(page, label, true);
    const hasExactMatch = typeof label === 'string' && (await exactMatches.count()) > 0;
    // A sheet or a dialog comes after the screen that it covers.
    await (hasExactMatch ? exactMatches.last() : partialMatch).click();
  }

  async function controlDevice(name: ControlName, ...args: unknown[]): Promise<void> {
    await page.evaluate((call) => void Reflect.apply(window.deviceControls[call.name], undefined, call.args), {
      name,
      args,
    });
  }

  return {
    page,
    t,
    press: (key) => pressLabel(translate(key)),
    pressLabel,
    fill: (key, text) =>
      page.getByLabel(translate(key)).and(page.locator('input:visible, textarea:visible')).first().fill(text),
    waitForText: (key) => page.getByText(translate(key)).filter({ visible: true }).first().waitFor(),
    waitUntilIdle,
    controlDevice,
    holdRequests: (pattern) => controlDevice('holdRequests', pattern),
    failRequests: (pattern) => controlDevice('failRequests', pattern),
    async restart() {
      await waitUntilIdle();
      await page.reload({ timeout: LOAD_TIMEOUT_MS });
    },
  };
}
