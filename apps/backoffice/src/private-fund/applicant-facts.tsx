import { useGetApplicant } from '@hecang/api-client/qualification-review';
import type { ReactNode } from 'react';
import { Facts } from '../ui/facts';
import { Loaded } from '../ui/loaded';

/** Each read is audited, so it is made once for each opening of a dialog. */
const READ_ONCE = { query: { staleTime: 'static', gcTime: 0 } } as const;

interface Props {
  userId: string;
  /** Facts of the matter at hand, by label. */
  more: Record<string, ReactNode>;
}

export function ApplicantFacts({ userId, more }: Props): ReactNode {
  return (
    <Loaded query={useGetApplicant(userId, READ_ONCE)}>
      {({ realName, idNumberMasked, mobile, riskLevel }) => (
        <Facts
          columns={2}
          style={{ marginBottom: 16 }}
          values={{
            姓名: realName,
            手机号: mobile,
            身份证号: idNumberMasked,
            风险等级: riskLevel,
            ...more,
          }}
        />
      )}
    </Loaded>
  );
}
