import {
  getListCallBacksQueryKey,
  listCallBacks,
  recordCallBack,
} from '@hecang/api-client/call-back';
import { SUBSCRIPTION_STATUS_NAMES } from '@hecang/domain/private-fund/subscription.rules';
import {
  CALL_OUTCOME_NAMES,
  MAX_CALL_NOTE_LENGTH,
  recordCallSchema,
  type Call,
  type CallRecord,
  type Subscription,
} from '@hecang/domain/private-fund/subscription.schema';
import { Alert, App, Flex, Form, Input, Modal, Radio, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { moneyText, timeText } from '../ui/format';
import { optionsOf } from '../ui/options';
import { PagedTable } from '../ui/paged-table';
import { SchemaForm } from '../ui/schema-form';
import { ApplicantFacts } from './applicant-facts';

interface Props {
  request: Subscription;
  onClose: () => void;
}

const SCRIPT =
  '请逐项确认：是本人接听；产品和金额无误；资金为本人自有；知悉锁定期、费用和可能损失全部本金；仍愿意认购。';

const columns: TableColumnsType<Call> = [
  { title: '回访时间', dataIndex: 'calledAt', width: 150, render: timeText },
  { title: '回访人', dataIndex: 'staffName', width: 90 },
  { title: '结果', width: 90, render: (_, { outcome }) => CALL_OUTCOME_NAMES[outcome] },
  { title: '记录', dataIndex: 'note' },
];

function CallForm({ request, onClose }: Props): ReactNode {
  const { message, modal } = App.useApp();

  async function record(call: CallRecord): Promise<void> {
    const { status, reason } = await recordCallBack(request.id, call);
    if (reason)
      modal.warning({ title: '回访已记录，但未能下单', content: `${reason}。资金已解冻。` });
    else message.success(`回访已记录，该申请${SUBSCRIPTION_STATUS_NAMES[status]}`);
    onClose();
  }

  return (
    <SchemaForm
      schema={recordCallSchema}
      submitText="保存回访"
      onSubmit={record}
      onCancel={onClose}
    >
      <Alert type="info" title={SCRIPT} style={{ marginBottom: 16 }} />
      <Form.Item
        name="outcome"
        label="回访结果"
        extra="确认后立即下单，放弃则立即解冻，未接通可以再拨。"
      >
        <Radio.Group options={optionsOf(CALL_OUTCOME_NAMES)} />
      </Form.Item>
      <Form.Item name="note" label="通话记录">
        <Input.TextArea
          rows={2}
          placeholder="客户的答复，以及电话系统的录音编号"
          count={{ show: true, max: MAX_CALL_NOTE_LENGTH }}
        />
      </Form.Item>
    </SchemaForm>
  );
}

export function CallDialog({ request, onClose }: Props): ReactNode {
  const { id, userId, fundName, amount, holdingDays } = request;
  const terms = { 认购金额: moneyText(amount), 锁定期: holdingDays ? `${holdingDays} 天` : '无' };
  // A stray click or key must not lose the notes of a call.
  const deliberateClose = { keyboard: false, mask: { closable: false }, onCancel: onClose };
  return (
    <Modal open width={720} title={`回访：${fundName}`} footer={null} {...deliberateClose}>
      <ApplicantFacts userId={userId} more={terms} />
      <Flex vertical gap={16}>
        <PagedTable
          size="small"
          queryKey={getListCallBacksQueryKey(id)}
          load={(cursor) => listCallBacks(id, { cursor })}
          columns={columns}
          empty="还没有回访记录"
        />
        {request.status === 'awaitingCall' && <CallForm request={request} onClose={onClose} />}
      </Flex>
    </Modal>
  );
}
