import type { ParseKeys } from 'i18next';
import type { AppDriver } from '../browser/createAppDriver';

/** Chooses June 15 of a future `year` in a date field that asks for the year first. */
export async function chooseDistantDate(app: AppDriver, fieldKey: ParseKeys, year: number): Promise<void> {
  await app.press(fieldKey);
  await app.waitUntilIdle();
  if ((await app.page.getByRole('button', { name: String(year), exact: true }).count()) === 0) {
    await app.press('calendar.next.year');
  }
  await app.pressLabel(String(year));
  await app.pressLabel(/^(June|juin)$/);
  await app.pressLabel(/^(June 15|15 juin)/);
}
