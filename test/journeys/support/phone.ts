import { TEST_LOGINS, TEST_TRADE_PASSWORD } from '../../../dev/test-logins';

/** The app as a person uses it. Screens below the top one stay in the page, hidden. */
export function phoneOn(page, server) {
  const shown = (locator) => locator.filter({ visible: true });
  const phone = {
    page,
    open: (path = '/') => page.goto(`${server.url}/app${path}`),
    text: (text) => shown(page.getByText(text)).first(),
    role: (role, name) => shown(page.getByRole(role, { name, exact: true })).last(),
    tap: (name) => phone.role('button', name).click(),
    tab: (name) => phone.role('tab', name).click(),
    field: (label) =>
      shown(page.locator('input, textarea').and(page.getByLabel(label, { exact: true }))).first(),
    enterPassword: (digits = TEST_TRADE_PASSWORD) => phone.field('交易密码').fill(digits),
    /** Opens a screen as one of the test logins, by way of the dev panel. */
    async openAs(login, path = '/') {
      await phone.open(path);
      await phone.tap('开发面板');
      await phone.tap(TEST_LOGINS[login].label);
      await phone.role('button', TEST_LOGINS[login].label).waitFor({ state: 'hidden' });
    },
  };
  return phone;
}
