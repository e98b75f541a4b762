import { problemOf } from '@hecang/api-client/problem';
import type { Problem } from '@hecang/domain/api/problem.schema';
import { useMutation } from '@tanstack/react-query';
import { Alert, App, Button, Flex, Form, type FormInstance } from 'antd';
import { useId, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { failureText } from './format';

export interface SchemaFormProps<Body, Fields extends object = Record<string, unknown>> {
  /** The schema that the server checks the same body with. */
  schema: z.ZodType<Body>;
  initialValues?: Partial<Fields>;
  /** Needed when the fields are not yet the body: a percentage, a picked date. */
  toBody?: (fields: Fields) => unknown;
  onSubmit: (body: Body) => Promise<unknown>;
  submitText?: string;
  /** The message after a save. */
  done?: string;
  danger?: boolean;
  block?: boolean;
  form?: FormInstance<Fields>;
  onCancel?: () => void;
  children: ReactNode;
}

type Faults = NonNullable<Problem['fields']>;

/** Puts each fault beside its field, and answers with the first one that has no field. */
function placeFaults(form: FormInstance, faults: Faults): string | undefined {
  const fields = form.getFieldsError().map(({ name }) => ({ name, path: z.core.toDotPath(name) }));
  form.setFields(
    fields.map(({ name, path }) => {
      const fault = faults.find((each) => each.path === path);
      return { name, errors: fault ? [fault.message] : [] };
    }),
  );
  const first = fields.find(({ path }) => faults.some((fault) => fault.path === path));
  if (first) form.scrollToField(first.name, { block: 'center' });
  return faults.find((fault) => fields.every(({ path }) => path !== fault.path))?.message;
}

function clearFaultsOf(form: FormInstance, changed: object): void {
  const edited = form.getFieldsError().filter(({ name }) => String(name[0]) in changed);
  form.setFields(edited.map(({ name }) => ({ name, errors: [] })));
}

/** A form whose rules are a domain schema. A refusal is shown in place and nothing typed is lost. */
export function SchemaForm<Body, Fields extends object = Record<string, unknown>>(
  props: SchemaFormProps<Body, Fields>,
): ReactNode {
  const { schema, toBody, onSubmit, done, onCancel, submitText = '保存' } = props;
  const [form] = Form.useForm(props.form);
  const { message } = App.useApp();
  const [failure, setFailure] = useState<string>();
  const save = useMutation({
    mutationFn: (body: Body) => onSubmit(body),
    onSuccess: () => void (done && message.success(done)),
    onError: (error) => {
      const faults = problemOf(error)?.fields;
      setFailure(faults ? placeFaults(form, faults) : failureText(error));
    },
  });

  function submit(fields: Fields): void {
    const parsed = schema.safeParse(toBody ? toBody(fields) : fields);
    const issues = parsed.error?.issues ?? [];
    const faults = issues.map(({ path, message }) => ({ path: z.core.toDotPath(path), message }));
    setFailure(placeFaults(form, faults));
    if (parsed.success && !save.isPending) save.mutate(parsed.data);
  }

  return (
    <Form
      name={useId()}
      form={form}
      layout="vertical"
      initialValues={props.initialValues}
      onValuesChange={(changed) => clearFaultsOf(form, changed)}
      onFinish={submit}
    >
      {props.children}
      {failure && <Alert type="error" showIcon title={failure} style={{ marginBottom: 16 }} />}
      <Flex justify="end" gap={8}>
        {onCancel && <Button onClick={onCancel}>取消</Button>}
        <Button
          type="primary"
          htmlType="submit"
          danger={props.danger}
          block={props.block}
          loading={save.isPending}
        >
          {submitText}
        </Button>
      </Flex>
    </Form>
  );
}
