import type { AppDriver } from '../browser/createAppDriver';

export async function openFromSavings(app: AppDriver, label: string): Promise<void> {
  await app.press('tabs.savings');
  await app.pressLabel(label);
}

export async function saveOffline(app: AppDriver): Promise<void> {
  await app.controlDevice('setOnline', false);
  await app.press('common.save');
  await app.waitForText('states.waitingBadge');
}
