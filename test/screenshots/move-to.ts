/** Opens an address as the browser's back button does, which spares loading the app again. */
export async function moveTo({ page, open }, folder, address) {
  if (page.url() === 'about:blank') return open(address);
  return page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, folder + address);
}
