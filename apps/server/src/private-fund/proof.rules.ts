import { PROOF_TYPES, type ProofType } from '@hecang/domain/private-fund/application.schema';
import { Refusal } from '../platform/http/refusal';

const FORMATS: Record<ProofType, { signature: Buffer; extension: string }> = {
  'application/pdf': { signature: Buffer.from('%PDF-'), extension: 'pdf' },
  'image/jpeg': { signature: Buffer.from('ffd8ff', 'hex'), extension: 'jpg' },
  'image/png': { signature: Buffer.from('89504e470d0a1a0a', 'hex'), extension: 'png' },
};

/** Goes by how the file begins. The name and type that came with it count for nothing. */
export function requireProofType(bytes: Buffer): ProofType {
  const beginsWith = (start: Buffer): boolean => start.equals(bytes.subarray(0, start.length));
  const type = PROOF_TYPES.find((each) => beginsWith(FORMATS[each].signature));
  if (!type) throw new Refusal('UNSUPPORTED_PROOF', '证明材料须为 PDF、JPEG 或 PNG 文件', 415);
  return type;
}

export const proofFilename = (applicationId: string, type: ProofType): string =>
  `proof-${applicationId}.${FORMATS[type].extension}`;
