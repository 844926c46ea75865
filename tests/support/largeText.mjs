/** Runs in the page. Doubles text as a phone's setting does, stopping at each text's `maxFontSizeMultiplier`. */
export function doubleText() {
  function limitOf(node) {
    let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return 2;
  }
  for (const node of document.querySelectorAll('[dir=auto]:not([data-doubled]), textarea, input')) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(node);
    if (/feather/i.test(fontFamily)) continue;
    node.dataset.doubled = 'true';
    node.style.fontSize = `${parseFloat(fontSize) * limitOf(node)}px`;
    node.style.lineHeight = `${parseFloat(lineHeight) * limitOf(node)}px`;
  }
}
