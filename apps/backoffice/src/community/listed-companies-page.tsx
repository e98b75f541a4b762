import {
  addListedCompany,
  changeListedCompany,
  getListListedCompaniesQueryKey,
  listListedCompanies,
} from '@hecang/api-client/listed-company';
import {
  companyProfileSchema,
  MAX_PROFILE_LENGTH,
  newCompanySchema,
  type ListedCompany,
} from '@hecang/domain/community/listed-company.schema';
import { Card, Form, Input, type TableColumnsType } from 'antd';
import { useState, type ReactNode } from 'react';
import { ROW_BUTTON } from '../ui/action-button';
import { actionsColumn, FULL_WIDTH, HEADING } from '../ui/data-table';
import { Filters, SearchBox } from '../ui/filters';
import { FormModal } from '../ui/form-modal';
import { Noted } from '../ui/noted';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { CompanyAccounts, VerifyAccount } from './company-accounts';

const profileFields = (
  <>
    <Form.Item name="name" label="公司简称">
      <Input />
    </Form.Item>
    <Form.Item name="profile" label="公司简介（选填）">
      <Input.TextArea rows={3} count={{ show: true, max: MAX_PROFILE_LENGTH }} />
    </Form.Item>
  </>
);

const columns: TableColumnsType<ListedCompany> = [
  {
    title: '公司',
    ...HEADING,
    width: 130,
    render: (_, { code, name }) => <Noted note={code}>{name}</Noted>,
  },
  { title: '简介', ...FULL_WIDTH, dataIndex: 'profile' },
  { title: '认证账号', width: 250, render: (_, company) => <CompanyAccounts {...company} /> },
  actionsColumn(150, (company) => (
    <>
      <FormModal
        label="编辑"
        title={`编辑 ${company.code}`}
        button={ROW_BUTTON}
        schema={companyProfileSchema}
        initialValues={company}
        onSubmit={(profile) => changeListedCompany(company.code, profile)}
      >
        {profileFields}
      </FormModal>
      <VerifyAccount {...company} />
    </>
  )),
];

const addCompany = (
  <FormModal
    label="新增上市公司"
    button={{ type: 'primary' }}
    schema={newCompanySchema}
    onSubmit={(company) => addListedCompany(company)}
  >
    <Form.Item name="code" label="股票代码">
      <Input inputMode="numeric" />
    </Form.Item>
    {profileFields}
  </FormModal>
);

export default function ListedCompaniesPage(): ReactNode {
  const [q, setQ] = useState('');
  return (
    <Page title="上市公司" hint="这里的每家公司在社区都有一个讨论区。" actions={addCompany}>
      <Card>
        <Filters>
          <SearchBox aria-label="搜索上市公司" placeholder="简称或股票代码" onSearch={setQ} />
        </Filters>
        <PagedTable
          queryKey={getListListedCompaniesQueryKey({ q })}
          load={(cursor) => listListedCompanies({ q, cursor })}
          columns={columns}
          rowKey="code"
          tableLayout="fixed"
          empty="没有符合条件的上市公司"
        />
      </Card>
    </Page>
  );
}
