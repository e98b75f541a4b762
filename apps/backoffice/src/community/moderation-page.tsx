import {
  getListModeratedPostsQueryKey,
  listModeratedPosts,
  removePost,
  restorePost,
} from '@hecang/api-client/moderation';
import type { ModeratedPost, ModerationQueue } from '@hecang/domain/community/moderation.schema';
import {
  excerptOf,
  REPORT_REASON_NAMES,
  REPORTS_TO_HIDE,
} from '@hecang/domain/community/post.rules';
import { Card, Flex, Tag, Typography, type TableColumnsType } from 'antd';
import { useState, type ReactNode } from 'react';
import { ActionButton, ROW_BUTTON } from '../ui/action-button';
import { actionsColumn, FULL_WIDTH } from '../ui/data-table';
import { Choice, Filters } from '../ui/filters';
import { timeText, UNKNOWN } from '../ui/format';
import { InvestorLink } from '../ui/investor-link';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { ReasonDialog } from '../ui/reason-dialog';

const QUEUE_NAMES: Record<ModerationQueue, string> = {
  hidden: '待审核',
  reported: '被举报',
  visible: '显示中',
  removed: '已移除',
};

function PostContent({ text, answeredText, boardName, createdAt }: ModeratedPost): ReactNode {
  return (
    <Flex vertical gap={4}>
      {answeredText !== null && (
        <Typography.Text type="secondary" ellipsis={{ tooltip: answeredText }}>
          回复：{answeredText}
        </Typography.Text>
      )}
      <Typography.Paragraph
        ellipsis={{ rows: 4, expandable: 'collapsible' }}
        style={{ margin: 0, whiteSpace: 'pre-wrap' }}
      >
        {text}
      </Typography.Paragraph>
      <Typography.Text type="secondary">
        {boardName} · {timeText(createdAt)}
      </Typography.Text>
    </Flex>
  );
}

function Rulings({ id, text, status, reports }: ModeratedPost): ReactNode {
  const visible = status === 'visible';
  return (
    <>
      {(!visible || reports.length > 0) && (
        <ActionButton
          {...ROW_BUTTON}
          done={visible ? '已驳回举报' : '已恢复'}
          action={() => restorePost(id)}
        >
          {visible ? '驳回举报' : '恢复'}
        </ActionButton>
      )}
      {status !== 'removed' && (
        <ReasonDialog
          danger
          label="移除"
          button={ROW_BUTTON}
          done="已移除"
          consequence={`“${excerptOf(text)}”将不再显示，作者会收到你填写的原因。`}
          onSubmit={(reason) => removePost(id, reason)}
        />
      )}
    </>
  );
}

const columns: TableColumnsType<ModeratedPost> = [
  { title: '内容', ...FULL_WIDTH, render: (_, post) => <PostContent {...post} /> },
  {
    title: '作者',
    width: 180,
    render: (_, { authorId, authorName, companyName }) => (
      <Flex vertical align="start" gap={4}>
        {authorName}
        <Typography.Text type="secondary">
          客户号 <InvestorLink id={authorId} />
        </Typography.Text>
        {companyName !== null && <Tag color="warning">{companyName}认证</Tag>}
      </Flex>
    ),
  },
  {
    title: '举报',
    width: 150,
    render: (_, { reports }) => (
      <Flex wrap gap={4}>
        {reports.length === 0 && UNKNOWN}
        {reports.map(({ reason, count }) => (
          <Tag key={reason}>
            {REPORT_REASON_NAMES[reason]} × {count}
          </Tag>
        ))}
      </Flex>
    ),
  },
  actionsColumn(150, (post) => <Rulings {...post} />),
];

export default function ModerationPage(): ReactNode {
  const [queue, setQueue] = useState<ModerationQueue>('hidden');
  return (
    <Page
      title="帖子审核"
      hint={`被 ${REPORTS_TO_HIDE} 位已开户的投资者举报后，帖子会隐藏并等待审核。恢复后，这些举报不再计入。`}
    >
      <Card>
        <Filters>
          <Choice label="帖子状态" names={QUEUE_NAMES} value={queue} onChange={setQueue} />
        </Filters>
        <PagedTable
          queryKey={getListModeratedPostsQueryKey({ queue })}
          load={(cursor) => listModeratedPosts({ queue, cursor })}
          columns={columns}
          tableLayout="fixed"
          empty={`没有${QUEUE_NAMES[queue]}的帖子`}
        />
      </Card>
    </Page>
  );
}
