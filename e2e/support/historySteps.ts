/** Runs in the page, ahead of the app. */
function trackSteps() {
  const go = history.go.bind(history);
  let step;
  history.go = (delta) => {
    step = new Promise((resolve) => addEventListener('popstate', resolve, { once: true }));
    go(delta);
  };
  window.untilHistoryRests = async () => {
    let awaited;
    do {
      await (awaited = step);
      // The app asks for its step a few renders after the screen has changed.
      await scheduler.postTask(() => {}, { priority: 'background' });
    } while (awaited !== step);
  };
}

/** A page that is being replaced answers with an error, and has no step left to wait for. */
export const untilHistoryRests = (page) =>
  page.evaluate(() => window.untilHistoryRests?.()).catch(() => {});

/**
 * The app leaves a dialog or a screen with `history.go`. The browser takes that step a moment later,
 * and cancels a page load that began meanwhile. A test is quick enough for that, so its moves wait.
 */
export async function moveAfterHistorySteps(context) {
  await context.addInitScript(trackSteps);
  context.on('page', (page) => {
    for (const name of ['goto', 'reload', 'goBack', 'goForward']) {
      const move = page[name].bind(page);
      page[name] = (...args) => untilHistoryRests(page).then(() => move(...args));
    }
  });
}
