import {
  describePrivateManager,
  getListAllPrivateManagersQueryKey,
  listAllPrivateManagers,
} from '@hecang/api-client/private-manager';
import {
  managerProfileSchema,
  MAX_INTRODUCTION_LENGTH,
  MAX_STRATEGY_LENGTH,
  type PrivateManager,
} from '@hecang/domain/private-fund/manager.schema';
import { Card, Form, Input, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { ROW_BUTTON } from '../ui/action-button';
import { actionsColumn, FULL_WIDTH, HEADING } from '../ui/data-table';
import { FormModal } from '../ui/form-modal';
import { orUnknown } from '../ui/format';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';

function EditProfile({ id, name, strategy, introduction }: PrivateManager): ReactNode {
  return (
    <FormModal
      label="编辑"
      title={name}
      button={ROW_BUTTON}
      schema={managerProfileSchema}
      initialValues={{ strategy, introduction }}
      onSubmit={(profile) => describePrivateManager(id, profile)}
    >
      <Form.Item name="strategy" label="投资风格">
        <Input count={{ show: true, max: MAX_STRATEGY_LENGTH }} />
      </Form.Item>
      <Form.Item name="introduction" label="简介" extra="不得承诺或暗示收益。">
        <Input.TextArea rows={5} count={{ show: true, max: MAX_INTRODUCTION_LENGTH }} />
      </Form.Item>
    </FormModal>
  );
}

const columns: TableColumnsType<PrivateManager> = [
  { title: '管理人', ...HEADING, dataIndex: 'name', width: 160 },
  { title: '投资风格', dataIndex: 'strategy', width: 140, render: orUnknown },
  { title: '简介', ...FULL_WIDTH, dataIndex: 'introduction', render: orUnknown },
  { title: '产品数', dataIndex: 'productCount', align: 'right', width: 90 },
  actionsColumn(100, (row) => <EditProfile {...row} />),
];

export default function ManagersPage(): ReactNode {
  return (
    <Page title="私募管理人" hint="旗下有私募基金的公司会列在这里。简介只对合格投资者展示。">
      <Card>
        <PagedTable
          queryKey={getListAllPrivateManagersQueryKey()}
          load={(cursor) => listAllPrivateManagers({ cursor })}
          columns={columns}
          empty="还没有私募基金，请先在行情导入中添加"
        />
      </Card>
    </Page>
  );
}
