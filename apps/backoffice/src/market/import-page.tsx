import {
  FILE_KIND_NAMES,
  MAX_UPLOAD_MB,
  type FileKind,
} from '@hecang/domain/market-import/import-report.schema';
import { App, Card, Flex, theme, Typography, Upload, type TableColumnsType } from 'antd';
import { FileUp } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { DataTable, HEADING } from '../ui/data-table';
import { Page } from '../ui/page';
import { FileImport } from './file-import';

const HEADERS: Record<FileKind, [needed: string, optional: string]> = {
  navs: ['净值日期、单位净值', '基金代码、累计净值、分红送配'],
  funds: [
    '基金代码；新基金还须有基金简称、基金类型',
    '基金公司、基金经理、风险等级、标准申购费率、状态、起购金额、单日限额、最短持有天数、赎回费率、规模等',
  ],
  distributions: ['除息日，以及每份分红或拆分比例', '基金代码'],
  moneyYields: ['日期、万份收益', '基金代码、七日年化'],
  topHoldings: ['股票代码、股票名称、占净值比例', '基金代码、报告期'],
  indexCloses: ['指数代码、日期、收盘；新指数还须有指数名称', '地区'],
  closures: ['日期、节日', '--'],
};

const columns: TableColumnsType<{ kind: FileKind }> = [
  { title: '文件内容', ...HEADING, width: 140, render: (_, { kind }) => FILE_KIND_NAMES[kind] },
  { title: '必须有的列', width: 340, render: (_, { kind }) => HEADERS[kind][0] },
  { title: '可以有的列', render: (_, { kind }) => HEADERS[kind][1] },
];

function FilePicker({ onPick }: { onPick: (file: File) => void }): ReactNode {
  const { token } = theme.useToken();
  const { message } = App.useApp();

  function pick(file: File): false {
    if (file.size <= MAX_UPLOAD_MB * 2 ** 20) onPick(file);
    else void message.error(`文件超过 ${MAX_UPLOAD_MB} MB，请分成几个文件`);
    return false;
  }

  return (
    <>
      <Card>
        <Upload.Dragger
          accept=".csv,.tsv,.txt,.xlsx,.xls"
          showUploadList={false}
          beforeUpload={pick}
        >
          <Flex vertical align="center" gap={8} style={{ paddingBlock: 24 }}>
            <FileUp size={36} strokeWidth={1.5} color={token.colorPrimary} />
            <Typography.Text strong>点击选择文件，或把文件拖到这里</Typography.Text>
            <Typography.Text type="secondary">
              CSV 或 xlsx，不超过 {MAX_UPLOAD_MB} MB。中英文表头、GBK 编码和标题行都能识别。
            </Typography.Text>
          </Flex>
        </Upload.Dragger>
      </Card>
      <Card title="可以导入的文件">
        <DataTable
          rowKey="kind"
          columns={columns}
          dataSource={(Object.keys(HEADERS) as FileKind[]).map((kind) => ({ kind }))}
        />
      </Card>
    </>
  );
}

export default function ImportPage(): ReactNode {
  const [file, setFile] = useState<File>();
  return (
    <Page
      title="行情导入"
      hint="先预览，确认后才写入。文件整份导入或整份不导入，重复导入不会改动数据。"
    >
      {file ? (
        <FileImport file={file} onLeave={() => setFile(undefined)} />
      ) : (
        <FilePicker onPick={setFile} />
      )}
    </Page>
  );
}
