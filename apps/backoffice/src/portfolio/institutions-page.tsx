import {
  addInstitution,
  changeInstitution,
  getListAllInstitutionsQueryKey,
  listAllInstitutions,
} from '@hecang/api-client/staff-institution';
import type { Institution } from '@hecang/domain/portfolio/portfolio.schema';
import { saveInstitutionSchema } from '@hecang/domain/portfolio/publishing.schema';
import { Card, Form, Input, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { ROW_BUTTON } from '../ui/action-button';
import { actionsColumn, FULL_WIDTH, HEADING } from '../ui/data-table';
import { FormModal } from '../ui/form-modal';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';

const FORM = {
  schema: saveInstitutionSchema,
  children: (
    <>
      <Form.Item name="name" label="机构名称">
        <Input />
      </Form.Item>
      <Form.Item name="introduction" label="机构简介" extra="显示在该机构每个组合的详情页。">
        <Input.TextArea autoSize={{ minRows: 3 }} />
      </Form.Item>
    </>
  ),
};

const columns: TableColumnsType<Institution> = [
  { title: '机构', ...HEADING, dataIndex: 'name', width: 200 },
  { title: '简介', ...FULL_WIDTH, dataIndex: 'introduction' },
  actionsColumn(80, (institution) => (
    <FormModal
      {...FORM}
      label="编辑"
      title="编辑机构"
      button={ROW_BUTTON}
      initialValues={institution}
      onSubmit={(body) => changeInstitution(institution.id, body)}
    />
  )),
];

export default function InstitutionsPage(): ReactNode {
  const add = (
    <FormModal {...FORM} label="新增机构" button={{ type: 'primary' }} onSubmit={addInstitution} />
  );
  return (
    <Page title="组合机构" hint="机构有在售的组合后，投资者才能看到它。" actions={add}>
      <Card>
        <PagedTable
          queryKey={getListAllInstitutionsQueryKey()}
          load={() => listAllInstitutions()}
          columns={columns}
          empty="还没有机构，点右上角新增"
        />
      </Card>
    </Page>
  );
}
