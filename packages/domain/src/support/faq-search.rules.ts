import type { FaqDraft } from './faq.schema';

const KEYWORD_POINTS = 3;
const PHRASE_POINTS = 6;
/** Words that any question may have, which say nothing of its subject. */
const FILLERS =
  /为什么|什么|怎么办|怎么|怎样|如何|可以|请问|时候|[我你您的了吗呢啊是]|[^\p{L}\p{N}]/gu;

const plain = (text: string): string => text.normalize('NFKC').toLowerCase().trim();

/** Chinese has no spaces, so texts are compared by their pairs of neighbouring characters. */
function pairsOf(text: string): string[] {
  const runs = text.split(FILLERS);
  return runs.flatMap((run) => [...run.slice(1)].map((_next, at) => run.slice(at, at + 2)));
}

function scoreOf(faq: FaqDraft, asked: string, askedPairs: ReadonlySet<string>): number {
  const question = plain(faq.question);
  const keywords = faq.keywords.filter((keyword) => asked.includes(plain(keyword)));
  return (
    keywords.length * KEYWORD_POINTS +
    pairsOf(question).filter((pair) => askedPairs.has(pair)).length +
    (askedPairs.size > 0 && question.includes(asked) ? PHRASE_POINTS : 0)
  );
}

/** The entries that answer a question in the investor's own words, best first. */
export function matchFaqs<Entry extends FaqDraft>(faqs: readonly Entry[], text: string): Entry[] {
  const asked = plain(text);
  const askedPairs = new Set(pairsOf(asked));
  return faqs
    .map((faq) => ({ faq, score: scoreOf(faq, asked, askedPairs) }))
    .filter(({ score }) => score >= KEYWORD_POINTS)
    .sort((a, b) => b.score - a.score)
    .map(({ faq }) => faq);
}

/** The matches, then every other entry that has the text anywhere. */
export function searchFaqs<Entry extends FaqDraft>(faqs: readonly Entry[], text: string): Entry[] {
  const mentions = faqs.filter((faq) => plain(faq.question + faq.answer).includes(plain(text)));
  return [...new Set([...matchFaqs(faqs, text), ...mentions])];
}
