import { useListAgreements } from '@hecang/api-client/agreement';
import type { Agreement } from '@hecang/domain/account/agreement.schema';
import type { Page } from '@hecang/domain/api/page.schema';
import { useState } from 'react';
import type { QueryState } from '../ui/QueryView';

export interface Consent {
  agreements: QueryState<Page<Agreement>>;
  /** What was agreed to. It lapses when a text gets a new version. */
  given?: Agreement[];
  setGiven: (agreed: boolean) => void;
}

export function useConsent(): Consent {
  const agreements = useListAgreements();
  // A query keeps the very same array for as long as its content is unchanged.
  const inForce = agreements.data?.items;
  const [agreedTo, setAgreedTo] = useState<Agreement[]>();
  return {
    agreements,
    given: agreedTo === inForce ? inForce : undefined,
    setGiven: (agreed) => setAgreedTo(agreed ? inForce : undefined),
  };
}
