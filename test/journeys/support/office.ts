import { ROLE_NAMES } from '@hecang/domain/staff/role.rules';

/** The back office as a member of staff uses it. */
export function officeOn(page, server) {
  const office = {
    page,
    open: (path = '') => page.goto(`${server.url}/office/${path}`),
    text: (text) => page.getByText(text).filter({ visible: true }).first(),
    field: (label) => page.getByLabel(label, { exact: true }),
    click: (name) => page.getByRole('button', { name, exact: true }).last().click(),
    follow: (name) => page.getByRole('link', { name, exact: true }).last().click(),
    /** On the import page. */
    async importCsv(text) {
      const file = { name: '行情.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
      await page.locator('input[type=file]').setInputFiles(file);
      await office.click('确认导入');
      await office.click('导入下一个文件');
    },

    /** Opens a page as the test member of a role. */
    async openAs(role, path = '') {
      await office.open(path);
      await office.click(ROLE_NAMES[role]);
      await office.field('退出登录').waitFor();
    },
  };
  return office;
}
