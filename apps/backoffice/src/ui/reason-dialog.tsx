import { MAX_REASON_LENGTH, reasonSchema, type Reason } from '@hecang/domain/staff/audit.schema';
import { Form, Input, Typography } from 'antd';
import type { ReactNode } from 'react';
import { FormModal, type FormModalProps } from './form-modal';

interface Props extends Omit<FormModalProps<Reason>, 'schema' | 'children'> {
  /** What will happen, said before it does. */
  consequence: string;
}

export function ReasonField({ label = '原因' }: { label?: string }): ReactNode {
  return (
    <Form.Item name="reason" label={label}>
      <Input.TextArea rows={3} count={{ show: true, max: MAX_REASON_LENGTH }} />
    </Form.Item>
  );
}

export function ReasonDialog({ consequence, ...modal }: Props): ReactNode {
  return (
    <FormModal schema={reasonSchema} submitText={`确认${modal.label}`} {...modal}>
      <Typography.Paragraph type="secondary">{consequence}</Typography.Paragraph>
      <ReasonField />
    </FormModal>
  );
}
