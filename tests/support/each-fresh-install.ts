import { siteJob } from '../builders/site-job';
import { launchWebApp } from './web-app';

/** Gives a test file the web build, and fails any test during which the app logged an error or reached outside. */
export function eachFreshInstall() {
  let web;
  let started = [];
  beforeAll(async () => (web = await launchWebApp()));
  afterAll(() => web?.close());
  afterEach(async () => {
    const apps = started;
    started = [];
    await Promise.all(apps.map(({ context }) => context.close()));
    expect(apps.flatMap(({ outsideRequests }) => outsideRequests)).toEqual([]);
    expect(apps.flatMap(({ errors }) => errors)).toEqual([]);
  });

  const start = async (options) => {
    started.push(await web.start(options));
    return started.at(-1);
  };
  return {
    start,
    browser: () => web.browser,
    /** Starts with a file open, on the tab given. */
    async open(tab, { content = siteJob(), ...options } = {}) {
      const app = await start(options);
      await app.pick('depot.xer', content);
      await app.tab(tab);
      return app;
    },
  };
}

/** Repeats a check until it holds, since the screen follows a tap a moment later. */
export async function eventually(check) {
  for (const deadline = Date.now() + 20_000; ;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}

export const expectShown = (locator) => eventually(async () => expect(await locator.count()).toBeGreaterThan(0));
export const expectGone = (locator) => eventually(async () => expect(await locator.count()).toBe(0));

/** Waits until a list's rows begin with these names. */
export function expectRows(app, testId, names) {
  return eventually(async () => expect((await app.rows(testId)).map((label) => label.split(',')[0])).toEqual(names));
}

/** Scrolls the activity list down to a row. It goes on only once the view is drawn, so that it cannot pass the row. */
export function scrollListTo(app, name) {
  const step = (list, label) => {
    const row = list.querySelector(`[aria-label^="${label},"]`);
    if (row) row.scrollIntoView();
    else if (document.elementFromPoint(50, 700).closest('[role=button]')) list.scrollBy(0, 1000);
  };
  return eventually(async () => {
    await app.page.getByTestId('activity-list').evaluate(step, name);
    expect(await topRowOf(app)).toBe(name);
  });
}

/** Gives the name of the activity list's first row that is mostly on the screen. */
export function topRowOf(app) {
  return app.page.getByTestId('activity-list').evaluate((list) => {
    const { left, top } = list.getBoundingClientRect();
    return document
      .elementFromPoint(left + 50, top + 20)
      .closest('[role=button]')
      ?.ariaLabel.split(',')[0];
  });
}
