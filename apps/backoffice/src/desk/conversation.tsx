import {
  closeChat,
  handOverChat,
  takeChat,
  useGetDeskChat,
  useListAgents,
} from '@hecang/api-client/desk';
import { handOverSchema, type DeskChat } from '@hecang/domain/support/chat.schema';
import { Flex, Form, Select, Typography } from 'antd';
import type { ReactNode } from 'react';
import { useSignedInStaff } from '../session/signed-in-staff';
import { ActionButton } from '../ui/action-button';
import { FormModal } from '../ui/form-modal';
import { Loaded } from '../ui/loaded';
import { ReplyBox } from './reply-box';
import { Transcript } from './transcript';

function ColleagueField(): ReactNode {
  const self = useSignedInStaff();
  const colleagues = useListAgents().data?.items.filter(({ id }) => id !== self.id);
  return (
    <Form.Item name="agentId" label="转给">
      <Select
        options={colleagues}
        fieldNames={{ value: 'id', label: 'name' }}
        showSearch={{ optionFilterProp: 'name' }}
        notFoundContent="没有其他客服"
      />
    </Form.Item>
  );
}

function OwnChatActions({ userId }: DeskChat): ReactNode {
  return (
    <Flex gap={8}>
      <FormModal
        label="转交"
        title="转交会话"
        schema={handOverSchema}
        submitText="确认转交"
        done="已转交"
        onSubmit={(handOver) => handOverChat(userId, handOver)}
      >
        <ColleagueField />
      </FormModal>
      <ActionButton confirm="结束本次人工服务？" action={() => closeChat(userId)}>
        结束会话
      </ActionButton>
    </Flex>
  );
}

function OtherChatFooter({ userId, status, agentName }: DeskChat): ReactNode {
  const agentId = useSignedInStaff().id;
  if (status === 'waiting') {
    return (
      <ActionButton type="primary" size="large" action={() => takeChat(userId)}>
        接入会话
      </ActionButton>
    );
  }
  return (
    status === 'active' && (
      <ActionButton
        size="large"
        confirm={`${agentName}正在接待，确定接手？`}
        action={() => handOverChat(userId, { agentId })}
      >
        由我接手
      </ActionButton>
    )
  );
}

export function Conversation({ userId }: { userId: string }): ReactNode {
  const self = useSignedInStaff();
  return (
    <Loaded query={useGetDeskChat(userId)}>
      {(chat) => {
        const isOwn = chat.status === 'active' && chat.agentId === self.id;
        return (
          <Flex vertical gap={12} style={{ height: '100%' }}>
            <Flex wrap align="center" justify="space-between" gap={8} style={{ minHeight: 32 }}>
              <Typography.Text strong style={{ fontSize: 17 }}>
                {chat.nickname}
              </Typography.Text>
              {isOwn && <OwnChatActions {...chat} />}
            </Flex>
            <Transcript userId={userId} />
            {isOwn ? <ReplyBox userId={userId} /> : <OtherChatFooter {...chat} />}
          </Flex>
        );
      }}
    </Loaded>
  );
}
