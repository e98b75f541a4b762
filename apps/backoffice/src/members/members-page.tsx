import {
  changeStaff,
  getListStaffQueryKey,
  inviteStaff,
  listStaff,
  resetStaff,
} from '@hecang/api-client/staff-member';
import { ROLE_NAMES } from '@hecang/domain/staff/role.rules';
import {
  newStaffSchema,
  staffChangeSchema,
  type StaffMember,
} from '@hecang/domain/staff/staff.schema';
import { Badge, Card, Checkbox, Form, Input, Switch, type TableColumnsType } from 'antd';
import type { ReactNode } from 'react';
import { useSignedInStaff } from '../session/signed-in-staff';
import { ActionButton, ROW_BUTTON } from '../ui/action-button';
import { actionsColumn, HEADING } from '../ui/data-table';
import { FormModal } from '../ui/form-modal';
import { optionsOf } from '../ui/options';
import { Page } from '../ui/page';
import { PagedTable } from '../ui/paged-table';
import { useShowInvitation } from './use-show-invitation';

const memberFields = (
  <>
    <Form.Item name="name" label="姓名">
      <Input />
    </Form.Item>
    <Form.Item name="roles" label="角色">
      <Checkbox.Group options={optionsOf(ROLE_NAMES)} />
    </Form.Item>
  </>
);

function MemberState({ enabled, activated }: StaffMember): ReactNode {
  if (!enabled) return <Badge status="default" text="已停用" />;
  return activated ? (
    <Badge status="success" text="正常" />
  ) : (
    <Badge status="warning" text="待激活" />
  );
}

function MemberActions(member: StaffMember): ReactNode {
  const showInvitation = useShowInvitation();
  const isSelf = useSignedInStaff().id === member.id;
  return (
    <>
      <FormModal
        label="编辑"
        title={`编辑 ${member.username}`}
        button={ROW_BUTTON}
        schema={staffChangeSchema}
        initialValues={member}
        onSubmit={(change) => changeStaff(member.id, change)}
      >
        {memberFields}
        <Form.Item name="enabled" label="允许登录" extra="关闭后该员工会立即退出登录。">
          <Switch disabled={isSelf} />
        </Form.Item>
      </FormModal>
      {!isSelf && (
        <ActionButton
          {...ROW_BUTTON}
          confirm={`${member.name}的密码和验证器将立即失效，确定重置？`}
          action={() => resetStaff(member.id).then(showInvitation)}
        >
          重置凭据
        </ActionButton>
      )}
    </>
  );
}

const columns: TableColumnsType<StaffMember> = [
  { title: '姓名', ...HEADING, dataIndex: 'name' },
  { title: '账号', dataIndex: 'username' },
  { title: '角色', render: (_, { roles }) => roles.map((role) => ROLE_NAMES[role]).join('、') },
  { title: '状态', render: (_, member) => <MemberState {...member} /> },
  actionsColumn(180, (member) => <MemberActions {...member} />),
];

export default function MembersPage(): ReactNode {
  const showInvitation = useShowInvitation();
  const invite = (
    <FormModal
      label="新增员工"
      button={{ type: 'primary' }}
      schema={newStaffSchema}
      onSubmit={(newcomer) => inviteStaff(newcomer).then(showInvitation)}
    >
      <Form.Item name="username" label="账号">
        <Input autoComplete="off" placeholder="如 zhang.wei" />
      </Form.Item>
      {memberFields}
    </FormModal>
  );
  return (
    <Page title="员工" hint="员工凭激活码自行设置密码和验证器。角色变更立即生效。" actions={invite}>
      <Card>
        <PagedTable
          queryKey={getListStaffQueryKey()}
          load={() => listStaff()}
          columns={columns}
          empty="还没有员工"
        />
      </Card>
    </Page>
  );
}
