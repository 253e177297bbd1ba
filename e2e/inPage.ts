// These run inside the browser, so each is whole in itself and uses nothing from outside its body.

/** Multiplies every text's size and line height, within the limits that its component sets for a phone. */
export function scaleText(scale: number) {
  interface Fiber {
    return: Fiber | null;
    memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  }

  // The web build drops these props, so they are read from React's tree.
  function limitOf(element: Element) {
    let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  for (const animation of document.getAnimations()) if (animation.id === 'text-scale') animation.cancel();
  if (scale === 1) return;
  const hasText = (element: Element) =>
    element.matches('input, textarea') || [...element.childNodes].some((node) => node instanceof Text);
  const sizes = [...document.querySelectorAll('body *')].filter(hasText).map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaled = (size: string) =>
      size === 'normal' ? size : `${parseFloat(size) * Math.min(scale, limitOf(element))}px`;
    return { element, size: { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) } };
  });
  // An animation overrides styles without touching the attributes that React owns.
  for (const { element, size } of sizes) element.animate(size, { id: 'text-scale', fill: 'forwards' });
}

/** Small touch areas, amounts split over lines, and text that is cut off, spills or runs into other text. */
export function findLayoutFaults(ignore: string | undefined) {
  const MIN_TOUCH = 43.5;
  const SLACK = 2;
  const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const CONTROLS = ['button, a[href], input, textarea, select', ...ROLES.map((role) => `[role=${role}]`)];

  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !(ignore && element.closest(ignore));
  const top = [...document.querySelectorAll('[role=dialog]')].findLast(isShown) ?? document.body;
  const nameOf = (element: Element) =>
    `"${(element.ariaLabel ?? element.textContent).trim().slice(0, 40) || element.tagName}"`;
  const ancestorsOf = (element: Element | null): Element[] =>
    element ? [element, ...ancestorsOf(element.parentElement)] : [];
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';
  const faults = new Set<string>();

  for (const control of [...top.querySelectorAll(CONTROLS.join())].filter(isShown)) {
    // A link inside a sentence is as tall as its line.
    if (getComputedStyle(control).display === 'inline' || control.closest('[aria-hidden=true]')) continue;
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TOUCH)
      faults.add(`${nameOf(control)} is only ${Math.round(width)}×${Math.round(height)} to touch`);
  }

  const texts = [...top.querySelectorAll('*')]
    .filter((element) => [...element.childNodes].some((node) => node instanceof Text && node.data.trim()))
    .filter((element) => isShown(element) && !element.matches('textarea, script, style'))
    .filter((element) => getComputedStyle(element).display !== 'inline')
    .map((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const [ink, box] = [range.getBoundingClientRect(), element.getBoundingClientRect()];
      // Text that ends in an ellipsis on purpose takes up only its own box.
      const { left, right } = getComputedStyle(element).textOverflow === 'ellipsis' ? box : ink;
      const ancestors = ancestorsOf(element.parentElement);
      const layer = ancestors.find((each) => {
        const { overflowX, overflowY, position } = getComputedStyle(each);
        return scrolls(overflowX) || scrolls(overflowY) || position === 'absolute' || position === 'fixed';
      });
      return { element, ancestors, layer, left, right, top: box.top, bottom: box.bottom };
    });

  for (const text of texts) {
    let [isBoundAcross, isBoundDown] = [true, true];
    for (const ancestor of text.ancestors) {
      const style = getComputedStyle(ancestor);
      isBoundAcross &&= !scrolls(style.overflowX);
      isBoundDown &&= !scrolls(style.overflowY);
      const isDrawn = style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderLeftWidth !== '0px';
      // A badge sits over its button's edge on purpose.
      const isBound = style.overflow !== 'visible' || (isDrawn && (text.layer?.contains(ancestor) ?? true));
      const box = ancestor.getBoundingClientRect();
      const spillsAcross = text.left < box.left - SLACK || text.right > box.right + SLACK;
      const spillsDown = text.top < box.top - SLACK || text.bottom > box.bottom + SLACK;
      if (isBound && ((isBoundAcross && spillsAcross) || (isBoundDown && spillsDown)))
        faults.add(`${nameOf(text.element)} is cut off or spills from its box`);
    }
  }

  for (const { element } of texts)
    for (const node of element.childNodes) {
      if (!(node instanceof Text)) continue;
      for (const { 0: amount, index } of node.data.matchAll(/₹[\d,]*\d/g)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + amount.length);
        if (new Set([...range.getClientRects()].map((line) => line.top)).size > 1)
          faults.add(`${amount} is split over lines in ${nameOf(element)}`);
      }
    }

  texts.forEach((one, at) => {
    for (const other of texts.slice(at + 1)) {
      const across = Math.min(one.right, other.right) - Math.max(one.left, other.left);
      const down = Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
      if (one.layer === other.layer && !one.element.contains(other.element) && Math.min(across, down) > SLACK)
        faults.add(`${nameOf(one.element)} overlaps ${nameOf(other.element)}`);
    }
  });

  return [...faults];
}
