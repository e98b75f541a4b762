import { CATEGORY_NAMES } from '@hecang/domain/news/news.rules';
import { Form, Input, Select } from 'antd';
import type { ReactNode } from 'react';
import { optionsOf } from '../ui/options';
import { WordsInput } from '../ui/words-input';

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
      <div className="halves">
        <Form.Item name="category" label="栏目">
          <Select options={optionsOf(CATEGORY_NAMES)} />
        </Form.Item>
        <Form.Item name="source" label="来源">
          <Input />
        </Form.Item>
      </div>
      <Form.Item
        name="fundCodes"
        label="关联基金"
        extra="关联或提及私募基金的资讯只对合格投资者展示。"
      >
        <WordsInput placeholder="输入 6 位基金代码，以空格分隔" />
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
