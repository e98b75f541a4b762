import { getListAuditEntriesQueryKey, listAuditEntries } from '@hecang/api-client/audit';
import { useListStaff } from '@hecang/api-client/staff-member';
import type { AuditEntry } from '@hecang/domain/staff/audit.schema';
import { Card, Select, type TableColumnsType } from 'antd';
import { useState, type ReactNode } from 'react';
import { Filters, SearchBox } from '../ui/filters';
import { orUnknown, timeText, UNKNOWN } from '../ui/format';
import { InvestorLink } from '../ui/investor-link';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';

const columns: TableColumnsType<AuditEntry> = [
  { title: '时间', dataIndex: 'recordedAt', width: 150, render: timeText },
  { title: '员工', dataIndex: 'staffName', width: 90 },
  { title: '操作', dataIndex: 'action', width: 170 },
  {
    title: '投资者',
    width: 90,
    render: (_, { investorId }) => (investorId ? <InvestorLink id={investorId} /> : UNKNOWN),
  },
  { title: '对象', dataIndex: 'subject', render: orUnknown },
  { title: '原因或内容', dataIndex: 'detail', render: orUnknown },
  { title: '来源地址', dataIndex: 'address', width: 130, render: orUnknown },
];

export default function AuditPage(): ReactNode {
  const [filter, setFilter] = useState<{ staffId?: string; investorId?: string }>({});
  const members = useListStaff().data?.items;
  return (
    <Page
      title="审计日志"
      hint="每一次修改和每一次查看个人信息都记录在此，任何人都不能更改或删除。"
    >
      <Card>
        <Filters>
          <Select
            aria-label="员工"
            placeholder="全部员工"
            allowClear
            showSearch={{ optionFilterProp: 'label' }}
            style={{ width: 220 }}
            options={members?.map(({ id, name, username }) => ({
              value: id,
              label: `${name}（${username}）`,
            }))}
            onChange={(staffId?: string) => setFilter({ ...filter, staffId })}
          />
          <SearchBox
            aria-label="客户号"
            placeholder="按客户号筛选"
            onSearch={(text) => setFilter({ ...filter, investorId: text.trim() })}
          />
        </Filters>
        <PagedTable
          queryKey={getListAuditEntriesQueryKey(filter)}
          load={(cursor) => listAuditEntries({ ...filter, cursor })}
          columns={columns}
          empty="没有符合条件的记录"
        />
      </Card>
    </Page>
  );
}
