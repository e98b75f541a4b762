import sanitizeHtml from 'sanitize-html';

const SUMMARY_LENGTH = 80;
const LOOKS_LIKE_HTML = /<\/[a-z][a-z\d]*\s*>|<(p|br|img)\b/i;
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** Text and its structure only. Nothing that is left can run, link or load. */
const KEPT: sanitizeHtml.IOptions = {
  allowedTags: 'p br h2 h3 ul ol li blockquote strong em table thead tbody tr th td'.split(' '),
  allowedAttributes: { th: ['colspan', 'rowspan'], td: ['colspan', 'rowspan'] },
  transformTags: { div: 'p', h1: 'h2', h4: 'h3', b: 'strong', i: 'em' },
  nestingLimit: 20,
};

function paragraphsOf(text: string): string {
  const escaped = Object.entries(ENTITIES).reduce(
    (html, [character, entity]) => html.replaceAll(character, entity),
    text,
  );
  const lines = escaped.split('\n').map((line) => line.trim());
  return lines.map((line) => line && `<p>${line}</p>`).join('');
}

export const sanitiseBody = (body: string): string =>
  LOOKS_LIKE_HTML.test(body) ? sanitizeHtml(body, KEPT) : paragraphsOf(body);

/** The opening words of a sanitised body, as plain text. */
export function summaryOf(body: string): string {
  const spaced = body.replace(/<\/(p|h\d|li|t[hd])>|<br \/>/g, '$& ');
  const text = Object.entries(ENTITIES).reduceRight(
    (plain, [character, entity]) => plain.replaceAll(entity, character),
    sanitizeHtml(spaced, { allowedTags: [] }),
  );
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  const opening = characters.slice(0, SUMMARY_LENGTH).join('');
  return characters.length > SUMMARY_LENGTH ? `${opening}…` : opening;
}
