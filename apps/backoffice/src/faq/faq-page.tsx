import { addFaq, changeFaq, removeFaq, useGetHelp } from '@hecang/api-client/faq';
import { matchFaqs, searchFaqs } from '@hecang/domain/support/faq-search.rules';
import { faqDraftSchema, type Faq } from '@hecang/domain/support/faq.schema';
import {
  AutoComplete,
  Card,
  Flex,
  Form,
  Input,
  Tag,
  Typography,
  type TableColumnsType,
} from 'antd';
import { useState, type ReactNode } from 'react';
import { ActionButton, ROW_BUTTON } from '../ui/action-button';
import { actionsColumn, DataTable, FULL_WIDTH } from '../ui/data-table';
import { Filters } from '../ui/filters';
import { FormModal } from '../ui/form-modal';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { WordsInput } from '../ui/words-input';

function FaqFields(): ReactNode {
  const categories = new Set(useGetHelp().data?.faqs.map((faq) => faq.category));
  return (
    <>
      <Form.Item name="category" label="分类">
        <AutoComplete options={[...categories].map((value) => ({ value }))} />
      </Form.Item>
      <Form.Item name="question" label="问题">
        <Input />
      </Form.Item>
      <Form.Item name="answer" label="回答">
        <Input.TextArea autoSize={{ minRows: 4, maxRows: 10 }} />
      </Form.Item>
      <Form.Item
        name="keywords"
        label="关键词"
        extra="投资者提问时可能用到的词，用空格或逗号分隔。"
      >
        <WordsInput />
      </Form.Item>
    </>
  );
}

function FaqActions(faq: Faq): ReactNode {
  return (
    <>
      <FormModal
        label="编辑"
        title="编辑问题"
        button={ROW_BUTTON}
        schema={faqDraftSchema}
        initialValues={faq}
        onSubmit={(draft) => changeFaq(faq.id, draft)}
      >
        <FaqFields />
      </FormModal>
      <ActionButton
        {...ROW_BUTTON}
        danger
        confirm="删除这个问题？"
        done="已删除"
        action={() => removeFaq(faq.id)}
      >
        删除
      </ActionButton>
    </>
  );
}

const columnsWith = (best?: Faq): TableColumnsType<Faq> => [
  {
    title: '问题与回答',
    ...FULL_WIDTH,
    render: (_, faq) => (
      <Flex vertical gap={2}>
        <Typography.Text strong>
          {faq.question} {faq === best && <Tag color="success">将作为自动回复</Tag>}
        </Typography.Text>
        <Typography.Text type="secondary">{faq.answer}</Typography.Text>
      </Flex>
    ),
  },
  { title: '分类', dataIndex: 'category', width: 110 },
  { title: '关键词', width: 200, render: (_, { keywords }) => keywords.join('、') },
  actionsColumn(110, (faq) => <FaqActions {...faq} />),
];

export default function FaqPage(): ReactNode {
  const [text, setText] = useState('');
  const add = (
    <FormModal
      label="新增问题"
      button={{ type: 'primary' }}
      schema={faqDraftSchema}
      initialValues={{ keywords: [] }}
      onSubmit={addFaq}
    >
      <FaqFields />
    </FormModal>
  );
  return (
    <Page title="常见问题" hint="显示在帮助中心，也是在线客服自动回复的来源。" actions={add}>
      <Card>
        <Filters>
          <Input
            aria-label="试问"
            placeholder="试问一句，看看匹配哪一条"
            allowClear
            style={{ width: 280 }}
            onChange={(event) => setText(event.target.value)}
          />
        </Filters>
        <Loaded query={useGetHelp()}>
          {({ faqs }) => (
            <DataTable
              empty="没有匹配的问题，可以新增一条或补充关键词"
              columns={columnsWith(matchFaqs(faqs, text)[0])}
              dataSource={searchFaqs(faqs, text)}
            />
          )}
        </Loaded>
      </Card>
    </Page>
  );
}
