import { isAscii } from 'node:buffer';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';

const DETECTION = {
  detectEncodings: ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'GB18030'],
  // UTF-8 shows in a single character. GBK may have too few to tell.
  noMatchEncoding: 'GB18030',
};
const LINE_END = /\r{1,2}\n|\r/g;
const UNFINISHED_LINE_END = /\r{0,2}$/;

function decoderFor(block: Buffer): ReturnType<typeof iconv.getDecoder> {
  return iconv.getDecoder(detect(block, DETECTION).encoding ?? 'UTF-8');
}

/** Yields text whose lines all end in `\n`. */
export async function* decodeText(blocks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  let decoder: ReturnType<typeof decoderFor> | undefined;
  let held = '';
  for await (const block of blocks) {
    // Figures say nothing about the encoding, and the first Chinese may be on the last line.
    if (!decoder && (!isAscii(block) || block.includes(0))) decoder = decoderFor(block);
    const text = held + (decoder?.write(block) ?? block.toString('latin1'));
    held = UNFINISHED_LINE_END.exec(text.slice(-2))?.[0] ?? '';
    yield text.slice(0, text.length - held.length).replace(LINE_END, '\n');
  }
  yield decoder?.end() ?? '';
}
