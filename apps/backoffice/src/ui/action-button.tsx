import { useMutation } from '@tanstack/react-query';
import { App, Button, Popconfirm, type ButtonProps } from 'antd';
import type { ReactNode } from 'react';
import { failureText } from './format';

/** How a button looks inside a table's row. */
export const ROW_BUTTON = { type: 'link', size: 'small' } as const;

interface Props extends Omit<ButtonProps, 'onClick' | 'loading'> {
  action: () => Promise<unknown>;
  /** A question to answer first. */
  confirm?: string;
  done?: string;
}

export function ActionButton({ action, confirm, done, ...button }: Props): ReactNode {
  const { message } = App.useApp();
  const { mutate, isPending } = useMutation({
    mutationFn: () => action(),
    onSuccess: () => void (done && message.success(done)),
    onError: (error) => void message.error(failureText(error)),
  });
  if (!confirm) return <Button {...button} loading={isPending} onClick={() => mutate()} />;
  return (
    <Popconfirm title={confirm} onConfirm={() => mutate()}>
      <Button {...button} loading={isPending} />
    </Popconfirm>
  );
}
