import { App, Button, Form, Modal, type ButtonProps } from 'antd';
import { useState, type ReactNode } from 'react';
import { SchemaForm, type SchemaFormProps } from './schema-form';

export interface FormModalProps<Body, Fields extends object = Record<string, unknown>> extends Omit<
  SchemaFormProps<Body, Fields>,
  'form' | 'onCancel' | 'block'
> {
  /** The text of the button that opens the dialog, and its title unless one is given. */
  label: string;
  title?: string;
  button?: ButtonProps;
  width?: number;
}

function Dialog<Body, Fields extends object>({
  label,
  title = label,
  width,
  onSubmit,
  onClose,
  ...rest
}: FormModalProps<Body, Fields> & { onClose: () => void }): ReactNode {
  const [form] = Form.useForm<Fields>();
  const [open, setOpen] = useState(true);
  const { modal } = App.useApp();
  const close = (): void => setOpen(false);

  function dismiss(): void {
    if (!form.isFieldsTouched()) return close();
    modal.confirm({
      title: '放弃已填写的内容？',
      okText: '放弃',
      cancelText: '继续填写',
      onOk: close,
    });
  }

  return (
    <Modal
      open={open}
      title={title}
      width={width}
      footer={null}
      onCancel={dismiss}
      afterClose={onClose}
    >
      <SchemaForm
        done="已保存"
        {...rest}
        form={form}
        onSubmit={(body) => onSubmit(body).then(close)}
        onCancel={dismiss}
      />
    </Modal>
  );
}

/** A button that opens a `SchemaForm` in a dialog. Each opening starts from `initialValues`. */
export function FormModal<Body, Fields extends object = Record<string, unknown>>(
  props: FormModalProps<Body, Fields>,
): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <>
      <Button danger={props.danger} {...props.button} onClick={() => setShown(true)}>
        {props.label}
      </Button>
      {shown && <Dialog {...props} onClose={() => setShown(false)} />}
    </>
  );
}
