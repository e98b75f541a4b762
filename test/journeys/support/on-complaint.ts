/** Chromium logs every refused or failed request, and Playwright a service worker that it blocks. */
const NOT_THE_APPS = /^Failed to load resource|when fetching the script|blocked by Playwright/;

/** Reports what a browser context's pages throw, and the errors and warnings that they log. */
export function onComplaint(context, report) {
  context.on('weberror', (error) => report(error.error().stack));
  context.on('console', (message) => {
    const isOurs = !NOT_THE_APPS.test(message.text());
    if (isOurs && ['error', 'warning'].includes(message.type())) report(message.text());
  });
}
