import { by, device, element, waitFor } from 'detox';

const TIMEOUT_MS = 15_000;
const SCROLL_STEP_POINTS = 150;

/** A regular expression must match the whole text. */
type Text = string | RegExp;

async function waitForMatch(matcher: Detox.NativeMatcher): Promise<void> {
  await waitFor(element(matcher).atIndex(0)).toExist().withTimeout(TIMEOUT_MS);
}

/** Scrolls the current screen down until the one element of `matcher` is visible. */
async function scrollToMatch(matcher: Detox.NativeMatcher): Promise<void> {
  await waitForMatch(matcher);
  await waitFor(element(matcher))
    .toBeVisible()
    .whileElement(by.id('screen-content'))
    .scroll(SCROLL_STEP_POINTS, 'down');
}

/** The text above an input has the same label, so the class is needed too. */
function buildInputMatcher(label: string): Detox.NativeMatcher {
  return by.label(label).and(by.type(device.getPlatform() === 'ios' ? 'UITextField' : 'android.widget.EditText'));
}

export function waitForText(text: Text): Promise<void> {
  return waitForMatch(by.text(text));
}

export function waitForLabel(label: Text): Promise<void> {
  return waitForMatch(by.label(label));
}

export function scrollToField(label: string): Promise<void> {
  return scrollToMatch(buildInputMatcher(label));
}

/** Taps the control that shows `text`, which must occur once. */
export async function tapText(text: string): Promise<void> {
  const target = element(by.text(text));
  await waitFor(target).toBeVisible().withTimeout(TIMEOUT_MS);
  await target.tap();
}

export async function scrollAndTapText(text: string): Promise<void> {
  await scrollToMatch(by.text(text));
  await tapText(text);
}

/** Replaces the text of the input named `label`, then presses its return key. */
export async function submitField(label: string, text: string): Promise<void> {
  const input = element(buildInputMatcher(label));
  await waitFor(input).toBeVisible().withTimeout(TIMEOUT_MS);
  await input.replaceText(text);
  await input.tapReturnKey();
}
