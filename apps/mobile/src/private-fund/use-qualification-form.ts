import { applyForQualification } from '@hecang/api-client/qualification';
import {
  applicationFieldsSchema,
  MAX_PROOF_MB,
  PROOF_TYPES,
  type Basis,
} from '@hecang/domain/private-fund/application.schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { refresh } from '../core/api/query-client';
import {
  CameraDeniedError,
  formPartOf,
  PROOF_PICKERS,
  type PickedProof,
  type ProofSource,
} from './pick-proof';

/** Enough for the largest proof on a weak mobile connection. */
const UPLOAD_TIMEOUT_MS = 180_000;

export interface QualificationForm {
  basis: Basis;
  chooseBasis: (basis: Basis) => void;
  proof: PickedProof | null;
  proofFault?: string;
  pickProof: (source: ProofSource) => void;
  removeProof: () => void;
  /** Present while the proof is on its way. */
  percentSent?: number;
  error: unknown;
  submit: () => void;
}

function faultIn({ mimeType, size = 0 }: PickedProof): 'wrongType' | 'tooLarge' | undefined {
  if (mimeType && !PROOF_TYPES.some((type) => type === mimeType)) return 'wrongType';
  return size > MAX_PROOF_MB * 2 ** 20 ? 'tooLarge' : undefined;
}

export function useQualificationForm(initialBasis: Basis = 'assets'): QualificationForm {
  const { t } = useTranslation('privateFund', { keyPrefix: 'proof' });
  const proofSchema = z
    .custom<PickedProof | null>()
    .pipe(z.custom<PickedProof>(Boolean, t('missing')));
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(applicationFieldsSchema.extend({ proof: proofSchema })),
    defaultValues: { basis: initialBasis, proof: null },
    mode: 'onChange',
  });
  const basis = useController({ control, name: 'basis' }).field;
  const { field: proof, fieldState } = useController({ control, name: 'proof' });
  const [sent, setSent] = useState(0);
  const upload = useMutation({
    mutationFn: (form: { basis: Basis; proof: PickedProof }) =>
      applyForQualification(
        { basis: form.basis, file: formPartOf(form.proof) },
        { timeout: UPLOAD_TIMEOUT_MS, onUploadProgress: ({ progress = 0 }) => setSent(progress) },
      ),
    onMutate: () => setSent(0),
    // An upload whose answer was lost may still have arrived.
    onSettled: () => refresh('/'),
  });

  async function pickProof(source: ProofSource): Promise<void> {
    try {
      const picked = await PROOF_PICKERS[source]();
      const fault = picked && faultIn(picked);
      if (fault) setError('proof', { message: t(fault, { mb: MAX_PROOF_MB }) });
      else if (picked) proof.onChange(picked);
    } catch (error) {
      setError('proof', {
        message: t(error instanceof CameraDeniedError ? 'noCamera' : 'unreadable'),
      });
    }
  }

  return {
    basis: basis.value,
    chooseBasis: basis.onChange,
    proof: proof.value,
    proofFault: fieldState.error?.message,
    pickProof,
    removeProof: () => {
      upload.reset();
      proof.onChange(null);
    },
    percentSent: upload.isPending ? Math.round(sent * 100) : undefined,
    error: upload.error,
    submit: handleSubmit((form) => upload.mutate(form)),
  };
}
