import { NEWS_CATEGORIES, type NewsCategory } from '@hecang/domain/news/news.rules';
import { Flex, Form, Input, Select } from 'antd';
import type { ReactNode } from 'react';

export const CATEGORY_NAMES: Record<NewsCategory, string> = {
  headline: '要闻',
  fund: '基金',
  market: '市场',
  company: '公司',
  global: '海外',
  learn: '学堂',
  announcement: '公告',
};

export const CATEGORY_OPTIONS = NEWS_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_NAMES[value],
}));

const ONLY_PARAGRAPHS = /^(<p>[^<&]*<\/p>)+$/;

/** A body of plain paragraphs is edited as it was typed, and any other as HTML. */
export const editableBody = (body: string): string =>
  ONLY_PARAGRAPHS.test(body)
    ? body.replaceAll('<p>', '').replaceAll('</p>', '\n')
    : body.replace(/<\/(p|h\d|tr|li|blockquote)>(?!\n)/g, '$&\n');

export function NewsFields(): ReactNode {
  return (
    <>
      <Form.Item name="title" label="标题">
        <Input />
      </Form.Item>
      <Flex gap={16}>
        <Form.Item name="category" label="栏目" style={{ flex: 1 }}>
          <Select options={CATEGORY_OPTIONS} />
        </Form.Item>
        <Form.Item name="source" label="来源" style={{ flex: 1 }}>
          <Input />
        </Form.Item>
      </Flex>
      <Form.Item
        name="fundCodes"
        label="关联基金"
        extra="关联或提及私募基金的资讯只对合格投资者展示。"
      >
        <Select
          mode="tags"
          open={false}
          suffix={null}
          tokenSeparators={[' ', ',', '，', '、']}
          placeholder="输入 6 位基金代码，以空格分隔"
        />
      </Form.Item>
      <Form.Item
        name="body"
        label="正文"
        extra="每行为一段，也可粘贴 HTML。脚本、链接、图片和样式会被去除。"
      >
        <Input.TextArea rows={8} />
      </Form.Item>
    </>
  );
}
