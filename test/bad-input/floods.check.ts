import { request } from 'node:http';
import { pipeline, Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import JSZip from 'jszip';
import { expect, it } from 'vitest';
import { serverProcesses } from '../crashes/server-process';
import { startTestServer } from '../harness/test-server';

const MB = 2 ** 20;
const MEMORY_CAP_MB = 512;

const books = await startTestServer();
const server = await (await serverProcesses()).startServer(books);
const [investor, operator] = [await books.newInvestor(), await books.staff('operations')];

const JSON_BODY = { 'content-type': 'application/json' };
const UPLOAD = { 'content-type': 'multipart/form-data; boundary=part' };
const FILE_START =
  '--part\r\nContent-Disposition: form-data; name="file"; filename="a.xlsx"\r\n\r\n';

function* endless(start) {
  yield start;
  for (const block = Buffer.alloc(MB / 16, 'x'); ;) yield block;
}

const bomb = await new JSZip()
  .file('xl/sharedStrings.xml', Buffer.alloc(100 * MB))
  .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });

const answerTo = (route, headers, chunks) =>
  new Promise((resolve, reject) => {
    const [method, path] = route.split(' ');
    const outgoing = request(server.url + path, { method, headers }, (reply) => {
      json(reply)
        .then(({ detail }) => resolve(`${reply.statusCode} ${detail}`), reject)
        .finally(() => outgoing.destroy());
    });
    // A server that refuses and hangs up may do so before its answer has been read.
    outgoing.on('error', (error) =>
      /EPIPE|ECONNRESET/.test(error.code) ? resolve('hung up') : reject(error),
    );
    pipeline(Readable.from(chunks), outgoing, () => undefined);
  });

const watch = (chunks) => answerTo('PUT /watchlist', { ...investor.headers, ...JSON_BODY }, chunks);
const upload = (caller, path, chunks) =>
  answerTo(`POST ${path}`, { ...caller.headers, ...UPLOAD }, chunks);
const [nested, long] = [
  '['.repeat(500_000) + ']'.repeat(500_000),
  `{"items":[${Array(340_000).fill('{}')}]}`,
];

it.each([
  ['a body with no end', () => watch(endless('"')), /^413|hung up/],
  ['500,000 levels', () => watch([nested]), /^413/],
  ['a list of 340,000 wrong items', () => watch([long]), /^413/],
  [
    'a proof with no end',
    () => upload(investor, '/hnw/applications', endless(FILE_START)),
    /^413|hung up/,
  ],
  [
    'a market file with no end',
    () => upload(operator, '/staff/market-files', endless(FILE_START)),
    /^413|hung up/,
  ],
  [
    'a workbook that unpacks to 100 MB',
    () => upload(operator, '/staff/market-files', [FILE_START, bomb, '\r\n--part--']),
    /解压后超过/,
  ],
])(
  'refuses %s, four at once, within the memory cap',
  { timeout: 60_000 },
  async (_name, send, refusal) => {
    for (const answer of await Promise.all([1, 2, 3, 4].map(send))) expect(answer).toMatch(refusal);
    expect(await server.ask('peakMemoryMb')).toBeLessThan(MEMORY_CAP_MB);
  },
);

it('is healthy afterwards', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
  console.log(`Peak memory: ${await server.ask('peakMemoryMb')} MB`);
});
