// Both functions run in the page, so they can use nothing from outside themselves.

/** Enlarges text as a phone does, up to each label's own cap. The web build ignores that cap, so React is asked for it. */
export function scaleText(scale) {
  const scaled = new WeakSet();

  function capOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }

  new MutationObserver(() => {
    const added = [...document.querySelectorAll('[dir=auto], span')].filter((element) => !scaled.has(element));
    const sizes = added.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      const factor = fontFamily.includes('Inter') ? Math.min(scale, capOf(element)) : 1;
      return { fontSize: `calc(${fontSize} * ${factor})`, lineHeight: `calc(${lineHeight} * ${factor})` };
    });
    added.forEach((element, index) => {
      scaled.add(element);
      Object.assign(element.style, sizes[index]);
    });
  }).observe(document, { childList: true, subtree: true });
}

/** Names each text that is cut off, outside its control or the screen, or broken within a word. */
export async function findTextFaults(mayBeShortened) {
  const SLACK = 2;
  const AXES = [
    ['overflowX', 'left', 'right'],
    ['overflowY', 'top', 'bottom'],
  ];
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');

  function rangeOf(node, start = 0, length = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, start + length);
    return range;
  }

  function isCutOff(word, element, [overflow, start, end]) {
    for (let box = word, parent = element; parent; parent = parent.parentElement) {
      const frame = parent.getBoundingClientRect();
      const style = getComputedStyle(parent);
      const confines = style[overflow] === 'hidden' || parent.matches('button, [role=radio], [role=tab], body');
      if (style.opacity === '0') return false;
      if (style[overflow] === 'auto') box = frame;
      else if (confines && (box[start] < frame[start] - SLACK || box[end] > frame[end] + SLACK)) return true;
    }
    return false;
  }

  function faultsOfText(node) {
    if (mayBeShortened.test(node.data)) return [];
    const words = [...node.data.matchAll(/[^\s\u00ad/–-]+/g)].map(({ 0: word, index }) => [
      ...rangeOf(node, index, word.length).getClientRects(),
    ]);
    if (words.some((parts) => parts.length > 1 && parts[0].top !== parts.at(-1).top)) return `Broken: ${node.data}`;
    const isCut = words.flat().some((word) => AXES.some((axis) => isCutOff(word, node.parentElement, axis)));
    return isCut ? `Cut off: ${node.data}` : [];
  }

  function faultsOfPlaceholder(input) {
    const { font, paddingLeft } = getComputedStyle(input);
    const ruler = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font });
    const room = input.clientWidth - 2 * parseFloat(paddingLeft);
    return ruler.measureText(input.placeholder).width > room + SLACK ? `Cut off: ${input.placeholder}` : [];
  }

  function look() {
    const elements = [...document.querySelectorAll('#root *')].filter(isShown);
    // Playwright scrolls the tabs' pager to reach a control that is still sliding in, which no finger can do.
    for (const element of elements)
      if (element.scrollLeft > 0 && getComputedStyle(element).overflowX === 'hidden') element.scrollLeft = 0;
    const texts = elements.flatMap((element) => [...element.childNodes]).filter((node) => node instanceof Text);
    const emptyFields = elements.filter((element) => element.matches('input:placeholder-shown'));
    return [...texts.flatMap(faultsOfText), ...emptyFields.flatMap(faultsOfPlaceholder)];
  }

  // A sheet or a list takes a few frames to find its place. A true fault outlasts them.
  let faults;
  for (let frame = 0; frame < 30 && faults?.length !== 0; frame++) {
    await new Promise(requestAnimationFrame);
    if (frame % 3 === 2) faults = look();
  }
  return faults;
}
