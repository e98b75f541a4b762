import { importMarketFile, previewMarketFile } from '@hecang/api-client/market-file';
import { isRefusal, problemOf } from '@hecang/api-client/problem';
import { FILE_KIND_NAMES } from '@hecang/domain/market-import/import-report.schema';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Alert, Button, Card, Flex, Input, Skeleton, Tag, Typography } from 'antd';
import { useId, useState, type ReactNode } from 'react';
import { failureText } from '../ui/format';
import { ReportView } from './report-view';

/** Years of history take longer than an ordinary call may. */
const PATIENT = { timeout: 300_000 };

function FundCodeField({
  code,
  onChange,
}: {
  code?: string;
  onChange: (code: string) => void;
}): ReactNode {
  return (
    <Flex wrap align="center" gap={12}>
      <Typography.Text>这个文件属于基金</Typography.Text>
      <Input.Search
        key={code}
        aria-label="基金代码"
        placeholder="6 位代码"
        maxLength={6}
        defaultValue={code}
        enterButton={<Button>重新预览</Button>}
        style={{ width: 220 }}
        onBlur={({ target }) => target.value !== (code ?? '') && onChange(target.value)}
        onSearch={(typed) => onChange(typed)}
      />
    </Flex>
  );
}

export function FileImport({ file, onLeave }: { file: File; onLeave: () => void }): ReactNode {
  const [fundCode, setFundCode] = useState<string>();
  const preview = useQuery({
    queryKey: ['market-file-preview', useId(), fundCode],
    queryFn: () => previewMarketFile({ file }, { fundCode }, PATIENT),
    // Every save refetches what is on screen, which must not upload the file again.
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  const save = useMutation({ mutationFn: () => importMarketFile({ file }, { fundCode }, PATIENT) });

  const report = save.data ?? preview.data;
  const failure = save.error ?? preview.error;
  const hasChanges = report && report.added + report.changed + report.distributions > 0;
  const impliedCode = fundCode ?? report?.fundCode ?? undefined;
  const needsCode = impliedCode !== undefined || problemOf(failure)?.code === 'FUND_CODE_NEEDED';

  const title = (
    <Flex align="center" gap={8} style={{ minWidth: 0 }}>
      <Typography.Text strong ellipsis style={{ fontSize: 17 }}>
        {file.name}
      </Typography.Text>
      {report && <Tag>{FILE_KIND_NAMES[report.kind]}</Tag>}
    </Flex>
  );
  const actions = save.isSuccess ? (
    <Button type="primary" onClick={onLeave}>
      导入下一个文件
    </Button>
  ) : (
    <Flex gap={8}>
      <Button disabled={save.isPending} onClick={onLeave}>
        换一个文件
      </Button>
      <Button
        type="primary"
        disabled={!hasChanges}
        loading={save.isPending}
        onClick={() => save.mutate()}
      >
        确认导入
      </Button>
    </Flex>
  );
  const retry = preview.isError && !isRefusal(preview.error) && (
    <Button size="small" onClick={() => preview.refetch()}>
      重试
    </Button>
  );

  return (
    <Card>
      <Flex vertical gap={16}>
        <Flex wrap justify="space-between" gap={12}>
          {title}
          {actions}
        </Flex>
        {failure && <Alert type="error" showIcon title={failureText(failure)} action={retry} />}
        {save.isSuccess && <Alert type="success" showIcon title="已导入，收益与排名已更新。" />}
        {report && save.isIdle && (
          <Alert
            type="info"
            showIcon
            title={hasChanges ? '这是预览，还没有写入。' : '这个文件不会带来任何改动，无需导入。'}
          />
        )}
        {needsCode && !save.isSuccess && (
          <FundCodeField code={impliedCode} onChange={setFundCode} />
        )}
        {preview.isPending && <Skeleton active />}
        {report && <ReportView report={report} />}
      </Flex>
    </Card>
  );
}
