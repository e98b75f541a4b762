import {
  getListQualificationReviewsQueryKey,
  listQualificationReviews,
} from '@hecang/api-client/qualification-review';
import {
  THRESHOLDS,
  type ReviewedApplication,
} from '@hecang/domain/private-fund/application.schema';
import { Button, Card, type TableColumnsType } from 'antd';
import { useState, type ReactNode } from 'react';
import { ROW_BUTTON } from '../ui/action-button';
import { actionsColumn } from '../ui/data-table';
import { Choice, Filters } from '../ui/filters';
import { orUnknown, timeText } from '../ui/format';
import { InvestorLink } from '../ui/investor-link';
import { Noted } from '../ui/noted';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { ReviewDialog } from './review-dialog';

type Status = ReviewedApplication['status'];

const STATUS_NAMES = { pending: '待审核', approved: '已通过', rejected: '已驳回' };

const columnsFor = (
  status: Status,
  open: (application: ReviewedApplication) => void,
): TableColumnsType<ReviewedApplication> => [
  { title: '编号', dataIndex: 'id' },
  { title: '投资者', dataIndex: 'userId', render: (id: string) => <InvestorLink id={id} /> },
  { title: '认证方式', render: (_, { basis }) => THRESHOLDS[basis] },
  { title: '提交时间', dataIndex: 'createdAt', render: timeText },
  {
    title: '审核人',
    hidden: status === 'pending',
    render: (_, row) => (
      <Noted note={timeText(row.reviewedAt)}>{orUnknown(row.reviewerName)}</Noted>
    ),
  },
  { title: '原因', dataIndex: 'reason', width: 260, hidden: status !== 'rejected' },
  actionsColumn(100, (row) => (
    <Button {...ROW_BUTTON} onClick={() => open(row)}>
      {status === 'pending' ? '审核' : '查看材料'}
    </Button>
  )),
];

export default function QualificationsPage(): ReactNode {
  const [status, setStatus] = useState<Status>('pending');
  const [opened, setOpened] = useState<ReviewedApplication>();
  return (
    <Page
      title="私募认证"
      hint="审核合格投资者申请，核对材料上的姓名、金额和印章。每次查看材料都会记入审计日志。"
    >
      <Card>
        <Filters>
          <Choice label="申请状态" names={STATUS_NAMES} value={status} onChange={setStatus} />
        </Filters>
        <PagedTable
          queryKey={getListQualificationReviewsQueryKey({ status })}
          load={(cursor) => listQualificationReviews({ status, cursor })}
          columns={columnsFor(status, setOpened)}
          empty={`没有${STATUS_NAMES[status]}的申请`}
        />
      </Card>
      {opened && <ReviewDialog application={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}
