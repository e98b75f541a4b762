import { searchInvestors } from '@hecang/api-client/investor-record';
import type { InvestorSummary } from '@hecang/domain/staff/investor.schema';
import { Card, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';
import { Filters, SearchBox } from '../ui/filters';
import { orUnknown, timeText } from '../ui/format';
import { InvestorLink } from '../ui/investor-link';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { AccountStatus } from './account-status';

const columns: TableColumnsType<InvestorSummary> = [
  { title: '客户号', render: (_, { id }) => <InvestorLink id={id} /> },
  { title: '姓名', dataIndex: 'realName', render: orUnknown },
  { title: '昵称', dataIndex: 'nickname' },
  { title: '手机号', dataIndex: 'mobile' },
  { title: '风险等级', dataIndex: 'riskLevel', render: orUnknown },
  { title: '账户状态', render: (_, { accountStatus }) => <AccountStatus status={accountStatus} /> },
  { title: '注册时间', dataIndex: 'createdAt', render: timeText },
];

export default function InvestorsPage(): ReactNode {
  // History state brings the search back with the back button, and keeps it out of the URL.
  const text = (useLocation().state as string | null) ?? '';
  const navigate = useNavigate();
  return (
    <Page
      title="投资者"
      hint="按完整的手机号、姓名、身份证号、客户号或订单号查找。个人信息已脱敏，每次查询都会记入审计日志。"
    >
      <Card>
        <Filters>
          <SearchBox
            key={text}
            aria-label="搜索投资者"
            placeholder="手机号、姓名等"
            enterButton="搜索"
            autoComplete="off"
            autoFocus
            defaultValue={text}
            onSearch={(state) => navigate('.', { state, replace: true })}
          />
        </Filters>
        <PagedTable
          queryKey={['/staff/investors/search', text]}
          load={(cursor) => searchInvestors({ text, cursor })}
          columns={columns}
          empty={text ? '没有找到，请核对是否输入完整' : '还没有投资者'}
        />
      </Card>
    </Page>
  );
}
