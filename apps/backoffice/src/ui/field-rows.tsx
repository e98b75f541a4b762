import { Button, Flex, Form } from 'antd';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';

interface Props {
  /** The form's list. */
  name: string;
  addText: string;
  removeText: string;
  blank: object;
  max?: number;
  /** How many rows at the top cannot be removed. */
  kept?: number;
  summary?: ReactNode;
  children: (index: number) => ReactNode;
}

/** Rows of fields that staff add and remove. */
export function FieldRows(props: Props): ReactNode {
  const { name, addText, removeText, blank, max = Infinity, kept = 0, summary, children } = props;
  return (
    <Form.List name={name}>
      {(rows, { add, remove }, { errors }) => (
        <>
          {rows.map(({ key, name: index }) => (
            <Flex key={key} gap={4}>
              <div className="row-fields">{children(index)}</div>
              <Button
                type="text"
                aria-label={removeText}
                icon={<Trash2 size={16} />}
                disabled={index < kept}
                onClick={() => remove(index)}
              />
            </Flex>
          ))}
          <Flex align="center" justify="space-between">
            <Button
              type="dashed"
              icon={<Plus size={16} />}
              disabled={rows.length >= max}
              onClick={() => add(blank)}
            >
              {rows.length < max ? addText : `最多 ${max} 项`}
            </Button>
            {summary}
          </Flex>
          <Form.ErrorList errors={errors} />
        </>
      )}
    </Form.List>
  );
}
