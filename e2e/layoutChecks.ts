// Each function runs inside the page, so it can refer to nothing else in this file.

/** Describes each visible text or control that extends past the viewport, is clipped, or breaks inside a word. */
export function findHorizontalOverflow() {
  function isInHorizontalScroller(element) {
    return (
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        isInHorizontalScroller(element.parentElement))
    );
  }

  function findBrokenWord(textNode) {
    return [...textNode.data.matchAll(/[\p{L}\d]+/gu)].find((word) => {
      const range = new Range();
      range.setStart(textNode, word.index);
      range.setEnd(textNode, word.index + word[0].length);
      return new Set([...range.getClientRects()].map((rectangle) => rectangle.top)).size > 1;
    })?.[0];
  }

  return [...document.querySelectorAll('[dir="auto"], [role], input, svg')].flatMap((element) => {
    const { left, right, width } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent.slice(0, 60);
    if (width === 0 || !element.checkVisibility({ opacityProperty: true }) || isInHorizontalScroller(element)) {
      return [];
    }
    if (left < -1 || right > innerWidth + 1) {
      return [`outside the viewport: ${name}`];
    }
    if (element.firstChild?.nodeType !== Node.TEXT_NODE) {
      return [];
    }
    const brokenWord = findBrokenWord(element.firstChild);
    return brokenWord ? [`broken word: ${brokenWord}`] : [];
  });
}

/** How much taller the viewport must be to show all of the scrolling content. */
export function measureHiddenHeight() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

/** Describes each control that has no spoken label, or a touch target under 44 points. */
export function findInaccessibleControls() {
  const minimumSize = 43.5;
  const controls = [
    ...document.querySelectorAll(
      '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], input, textarea',
    ),
  ]
    .filter((element) => element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden="true"]'))
    .map((element) => ({ element, box: element.getBoundingClientRect() }));

  return controls.flatMap(({ element, box }) => {
    if (!element.ariaLabel) {
      return [`no spoken label: ${element.outerHTML.slice(0, 80)}`];
    }
    // A row of seven or more days shares the width of the screen.
    const isInRowOfDays = controls.filter((other) => other.box.top === box.top).length >= 7;
    const isTooSmall = box.height < minimumSize || (box.width < minimumSize && !isInRowOfDays);
    return isTooSmall ? [`touch target of ${box.width} by ${box.height}: ${element.ariaLabel}`] : [];
  });
}
