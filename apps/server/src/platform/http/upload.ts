import type { MultipartFile } from '@fastify/multipart';
import { applyDecorators } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyError, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

const FIELD_LIMITS = { files: 1, fields: 4, fieldSize: 200 };
/** Room for the boundaries, part headers and text fields around a file. */
const ENVELOPE_BYTES = 16 * 1024;

export interface Upload {
  name: string;
  bytes: Buffer;
  fields: Record<string, unknown>;
}

/** Documents a multipart body: one file, and text fields that each take one of a few values. */
export function TakesFile(choices: Record<string, readonly string[]> = {}): MethodDecorator {
  const fields = Object.entries(choices).map(([name, values]) => [
    name,
    { type: 'string', enum: values },
  ]);
  const properties = { ...Object.fromEntries(fields), file: { type: 'string', format: 'binary' } };
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: { type: 'object', required: Object.keys(properties), properties } }),
  );
}

/** `toBuffer` alone would read a file that is too large to its end before refusing it. */
const bytesOf = (part: MultipartFile, { server }: FastifyRequest): Promise<Buffer> =>
  new Promise((resolve, reject) => {
    part.file.once('limit', () => reject(new server.multipartErrors.RequestFileTooLargeError()));
    part.toBuffer().then(resolve, reject);
  });

async function readParts(request: FastifyRequest, fileSize: number): Promise<Upload | undefined> {
  const fields: Upload['fields'] = {};
  let upload: Upload | undefined;
  for await (const part of request.parts({ limits: { ...FIELD_LIMITS, fileSize } })) {
    if (part.type === 'field') fields[part.fieldname] = part.value;
    else upload = { name: part.filename, bytes: await bytesOf(part, request), fields };
  }
  return upload;
}

/** Takes in the whole file first, so that a slow upload holds no lock. */
export async function receiveUpload(request: FastifyRequest, maxMb: number): Promise<Upload> {
  const fileSize = maxMb * 2 ** 20;
  const tooLarge = new Refusal('TOO_LARGE', `一次上传一个文件，不超过 ${maxMb} MB`, 413);
  const missing = new Refusal('FILE_REQUIRED', '请选择要上传的文件', 400);
  if (Number(request.headers['content-length']) > fileSize + ENVELOPE_BYTES) throw tooLarge;
  const upload = await readParts(request, fileSize).catch((error: FastifyError) => {
    throw error.statusCode === 413 ? tooLarge : missing;
  });
  if (!upload?.name) throw missing;
  return upload;
}
