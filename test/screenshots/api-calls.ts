const FAILURE = {
  status: 500,
  contentType: 'application/problem+json',
  json: {
    type: 'about:blank',
    traceId: '0',
    status: 500,
    code: 'INTERNAL',
    title: '服务异常',
    detail: '系统繁忙，请稍后重试',
  },
};
const BACKGROUND = /^\/(app\/|office\/|dev\/|auth\/|health|events|staff\/(session|events))/;

const carriesData = (url) => !BACKGROUND.test(new URL(url).pathname);

/** Leaves the page's calls for data unanswered, until they are failed or let through. */
export async function holdCalls(page) {
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await page.route(carriesData, (route) => failing.then(() => route.fulfill(FAILURE)));
  return { fail, letThrough: () => page.unrouteAll({ behavior: 'ignoreErrors' }) };
}

/** Lists the downloads of code and the calls for data that the page is waiting for. */
export function watchCalls(page) {
  const waiting = new Set();
  page.on('request', (request) => {
    if (request.isNavigationRequest()) waiting.clear();
    else if (request.resourceType() === 'script' || carriesData(request.url()))
      waiting.add(request);
  });
  for (const end of ['requestfinished', 'requestfailed']) {
    page.on(end, (request) => waiting.delete(request));
  }
  return () => [...waiting].map((request) => request.resourceType());
}
