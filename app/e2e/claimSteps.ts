import { scrollAndTapText, scrollToField, submitField, tapText, waitForLabel } from './interactions';

/** From Home to a complete form with one photo from the camera and one from the gallery. */
export async function fillClaimForm({ type, amount }: { type: 'Dental' | 'HSA'; amount: string }): Promise<void> {
  await tapText('Claim');
  await tapText('Camera');
  await waitForLabel('View receipt 1');
  await tapText('Gallery');
  await waitForLabel('View receipt 2');
  await tapText(type);
  // The placeholder of the Provider field.
  await scrollAndTapText('Name');
  await submitField('Provider’s name', 'Dentaire Cartier');
  await scrollToField('Amount');
  await submitField('Amount', amount);
}
