/** Runs in the page. Lists the visible texts and controls that cross a side of the screen outside a horizontal list. */
export function listOverflowingTexts(): string[] {
  // react-native-web sets `dir` on each Text and TextInput.
  const elements = document.querySelectorAll<HTMLElement>('#root :is([dir], [role=button])');
  return Array.from(elements)
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .filter((element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
    .filter((element) => {
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        if (ancestor.ariaHidden === 'true' || getComputedStyle(ancestor).overflowX === 'auto') {
          return false;
        }
      }
      return true;
    })
    .map((element) => element.ariaLabel ?? element.innerText);
}
