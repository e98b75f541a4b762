import {
  correctNews,
  getListNewsForStaffQueryKey,
  listNewsForStaff,
  publishNews,
  restoreNews,
  withdrawNews,
} from '@hecang/api-client/staff-news';
import {
  newsDraftSchema,
  type NewsQuery,
  type StaffNewsItem,
} from '@hecang/domain/news/news.schema';
import { CATEGORY_NAMES } from '@hecang/domain/news/news.rules';
import { Badge, Card, Typography, type TableColumnsType } from 'antd';
import { useState, type ReactNode } from 'react';
import { ActionButton, ROW_BUTTON } from '../ui/action-button';
import { actionsColumn, HEADING } from '../ui/data-table';
import { Choice, Filters, SearchBox } from '../ui/filters';
import { FormModal } from '../ui/form-modal';
import { timeText } from '../ui/format';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { ReasonDialog } from '../ui/reason-dialog';
import { editableBody, NewsFields } from './news-fields';

const EDITOR = { schema: newsDraftSchema, width: 720, children: <NewsFields /> };

function NewsActions(item: StaffNewsItem): ReactNode {
  return (
    <>
      <FormModal
        {...EDITOR}
        label="编辑"
        title="编辑资讯"
        button={ROW_BUTTON}
        initialValues={{ ...item, body: editableBody(item.body) }}
        onSubmit={(draft) => correctNews(item.id, draft)}
      />
      {item.withdrawn ? (
        <ActionButton {...ROW_BUTTON} done="已恢复" action={() => restoreNews(item.id)}>
          恢复
        </ActionButton>
      ) : (
        <ReasonDialog
          danger
          label="下架"
          button={ROW_BUTTON}
          done="已下架"
          consequence={`下架后投资者将无法看到《${item.title}》，可随时恢复。`}
          onSubmit={(reason) => withdrawNews(item.id, reason)}
        />
      )}
    </>
  );
}

const columns: TableColumnsType<StaffNewsItem> = [
  {
    title: '标题',
    ...HEADING,
    render: (_, { title, summary }) => (
      <>
        <div>{title}</div>
        <Typography.Text type="secondary" ellipsis>
          {summary}
        </Typography.Text>
      </>
    ),
  },
  { title: '栏目', width: 64, render: (_, { category }) => CATEGORY_NAMES[category] },
  { title: '来源', width: 120, dataIndex: 'source' },
  { title: '发布时间', width: 160, render: (_, { publishedAt }) => timeText(publishedAt) },
  {
    title: '状态',
    width: 88,
    render: (_, { withdrawn }) => (
      <Badge status={withdrawn ? 'default' : 'success'} text={withdrawn ? '已下架' : '已发布'} />
    ),
  },
  actionsColumn(120, (item) => <NewsActions {...item} />),
];

export default function NewsPage(): ReactNode {
  const [filter, setFilter] = useState<NewsQuery>({});
  const publish = (
    <FormModal
      {...EDITOR}
      label="发布资讯"
      submitText="发布"
      done="已发布"
      button={{ type: 'primary' }}
      initialValues={{ category: 'headline', source: '禾仓基金' }}
      onSubmit={(draft) => publishNews(draft)}
    />
  );
  return (
    <Page
      title="资讯"
      hint="数据源推送的资讯会自动发布。公告只在“公告”栏目和基金详情中展示。"
      actions={publish}
    >
      <Card>
        <Filters>
          <Choice
            label="栏目"
            names={{ '': '全部资讯', ...CATEGORY_NAMES }}
            value={filter.category ?? ''}
            onChange={(category) => setFilter({ ...filter, category: category || undefined })}
          />
          <SearchBox
            aria-label="搜索资讯"
            placeholder="标题或基金代码"
            onSearch={(q) => setFilter({ ...filter, q })}
          />
        </Filters>
        <PagedTable
          queryKey={getListNewsForStaffQueryKey(filter)}
          load={(cursor) => listNewsForStaff({ ...filter, cursor })}
          columns={columns}
          tableLayout="fixed"
          empty="没有符合条件的资讯"
        />
      </Card>
    </Page>
  );
}
