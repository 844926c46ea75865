// Runs in the page. Doubles each text as it is drawn, stopping at its `maxFontSizeMultiplier`.
function keepTextDoubled() {
  function limitOf(node) {
    const own = (prefix) => node[Object.keys(node).find((key) => key.startsWith(prefix))];
    // A fiber has two copies, which take turns at being the current one.
    let fiber = own('__reactFiber');
    if (fiber.memoizedProps !== own('__reactProps')) fiber = fiber.alternate ?? fiber;
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return Math.min(2, fiber?.memoizedProps.maxFontSizeMultiplier ?? 2);
  }
  function double() {
    for (const node of document.querySelectorAll('[dir=auto]')) {
      const isIcon = /feather/i.test(node.style.fontFamily);
      const zoom = String(Math.round(100 * limitOf(node)) / 100);
      if (!isIcon && node.style.zoom !== zoom) node.style.zoom = zoom;
    }
  }
  new MutationObserver(double).observe(document, { subtree: true, childList: true, attributes: true });
}

/** Has the next load behave as a phone with its text size at 200%, which a browser never reports. */
export async function setDoubleText(page) {
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('fontScale:1,', 'fontScale:2,'),
    });
  });
  await page.addInitScript(keepTextDoubled);
}
