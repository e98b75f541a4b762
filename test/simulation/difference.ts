import { timeText } from './model/time';

const REQUESTS_SHOWN = 40;

const lineFor = ({ time, name, body, fault, answers }) => {
  const outcomes = answers.map(({ outcome, id }) => (id ? `${outcome} as ${id}` : outcome));
  return `  ${timeText(time)} ${name} ${JSON.stringify(body)}${fault ? `, ${fault}` : ''}: ${outcomes}`;
};

/** A check has failed. */
export class Difference extends Error {
  constructor(
    readonly check,
    found,
    person,
  ) {
    const story = person?.history.slice(-REQUESTS_SHOWN).map(lineFor).join('\n');
    const context = person ? `\nThe latest requests of investor ${person.id}:\n${story}` : '';
    super(`The check of ${check} found ${JSON.stringify(found, null, 2)}${context}`);
  }
}
