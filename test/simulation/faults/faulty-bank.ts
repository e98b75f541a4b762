import { Dice, mix } from '../../../dev/demo/dice';
import { text } from '../model/numbers';
import { at, dayOf } from '../model/time';

const SILENCES = ['lost reply', 'lost request', 'slow answer'];

/** What the bank does with a transfer follows from the seed, so the model can know it too. */
export const fatesFor = (seed) => (cardNumber, direction, amount, now) => {
  const facts = [Number(cardNumber.slice(-9)), direction.length, Number(amount), now];
  const dice = new Dice(facts.reduce((hash, fact) => mix(hash, fact), seed));
  const silence = dice.chance(0.06) ? dice.pick(SILENCES) : undefined;
  return {
    declined: dice.chance(0.07),
    short: direction === 'debit' && dice.chance(0.8),
    silence,
    answersAt: silence ? at(dayOf(now) + dice.pick([1, 1, 1, 2, 4, 12]), 6) : now,
  };
};

const outcomeOf = ({ declined, short }) =>
  declined
    ? { status: 'declined', reason: '银行拒绝', insufficientFunds: short }
    : { status: 'succeeded' };

/** A bank gateway with a record of its own, which outlives the server. */
export class FaultyBank {
  /** By number: the card's limit, what the server has been told moved, and what it has not. */
  cards = new Map();
  private transfers = new Map();

  constructor(
    private world,
    private tally,
  ) {}

  issue(card) {
    this.cards.set(card.number, { limit: card.limit, debit: 0n, credit: 0n, unanswered: 0 });
  }

  async verifyIdentity({ cardNumber }) {
    const dailyLimit = text(this.cards.get(cardNumber).limit);
    return { verified: true, bankName: '模拟银行', dailyLimit };
  }

  async debit(instruction) {
    return this.take('debit', instruction);
  }

  async credit(instruction) {
    return this.take('credit', instruction);
  }

  async lookUp(reference) {
    const transfer = this.transfers.get(reference);
    const isUnseen = !transfer || (transfer.silence === 'lost request' && !transfer.answered);
    return isUnseen ? null : this.answer(transfer);
  }

  private take(direction, { reference, cardNumber, amount: decimal }) {
    if (!this.transfers.has(reference)) {
      const [card, amount] = [this.cards.get(cardNumber), BigInt(decimal.replace('.', ''))];
      const fate = this.world.fateOf(cardNumber, direction, amount, this.world.now);
      this.transfers.set(reference, { card, direction, amount, ...fate });
      card.unanswered += 1;
      if (fate.silence) this.tally.fault(`bank: ${fate.silence}`);
      if (fate.declined) this.tally.fault(`bank: declined ${direction}`);
    }
    return this.answer(this.transfers.get(reference));
  }

  private answer(transfer) {
    const { card, direction, amount, silence, answersAt, answered } = transfer;
    if (this.world.now < answersAt) {
      if (silence === 'slow answer') return { status: 'pending' };
      throw new Error(silence);
    }
    if (!answered) card.unanswered -= 1;
    if (!answered && !transfer.declined) card[direction] += amount;
    transfer.answered = true;
    return outcomeOf(transfer);
  }
}
