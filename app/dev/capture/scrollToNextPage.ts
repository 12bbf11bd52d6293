/** Runs in the page. Scrolls the view at the centre of the screen by most of its height; returns whether it moved. */
export function scrollToNextPage(): boolean {
  const scrollFraction = 0.9;
  const minHiddenHeight = 24;
  let element = document.elementFromPoint(window.innerWidth / 2, window.innerHeight / 2);
  for (; element; element = element.parentElement) {
    const hiddenHeight = element.scrollHeight - element.clientHeight - element.scrollTop;
    if (getComputedStyle(element).overflowY === 'auto' && hiddenHeight > minHiddenHeight) {
      element.scrollTop += element.clientHeight * scrollFraction;
      return true;
    }
  }
  return false;
}
