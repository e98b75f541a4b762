import { request } from '@hecang/api-client/http';
import {
  MEDIA_TYPES,
  statementFileName,
  type StatementRequest,
} from '@hecang/domain/statement/statement.schema';
import { saveFile } from './save-file';

/** The generated call answers with a Blob, whose bytes a phone cannot write to a file. */
export async function saveStatement(params: StatementRequest): Promise<void> {
  const content = await request<ArrayBuffer>({
    url: '/statements/file',
    params,
    responseType: 'arraybuffer',
    // A refusal arrives as bytes too.
    transformResponse: (body: ArrayBuffer, _headers, status) =>
      status === 200 ? body : JSON.parse(new TextDecoder().decode(body)),
  });
  await saveFile(statementFileName(params), MEDIA_TYPES[params.format], content);
}
