import { PlaceOrdersUseCase } from '../../apps/server/src/order/place-orders.usecase';
import { SendTransfersUseCase } from '../../apps/server/src/payment/send-transfers.usecase';
import { Refusal } from '../../apps/server/src/platform/http/refusal';
import { Difference } from './difference';
import { attempt } from './model/refusal';

/** Staff act through routes, whose refusals come as problems. */
const isRefusal = (result) => result instanceof Refusal || result?.status < 500;

function answerFrom(result) {
  if (isRefusal(result)) return { outcome: result.code };
  if (result instanceof Error) throw result;
  return { outcome: 'accepted', id: typeof result === 'string' ? result : undefined };
}

/** Of two like requests that raced, the one that took the lock first. */
const inOrderServed = (a, b) => Number(a.id ?? Infinity) - Number(b.id ?? Infinity);

/** One request of a person, which the server must answer as the model does. */
export class Exchange {
  constructor(
    private stage,
    private person,
    private request,
  ) {
    const { id: userId, deviceSecret, account } = person;
    const { trade, send, sendOnce, body, model } = request;
    const call = { userId, key: `request-${++person.requests}`, body: { ...body, deviceSecret } };
    this.send = () => (trade ?? send ?? sendOnce)(stage.server, call).then(answerFrom, answerFrom);
    this.expected = attempt(() => {
      if (trade) account.requireActive();
      return model();
    });
  }

  /** Orders only. They go to the order engine in one call, as those of plans and portfolios do. */
  static async makeAsBatch({ server, tally }, exchanges) {
    const orders = exchanges.map(({ person, request }) => ({ ...request.body, userId: person.id }));
    const { results, transferIds } = await server.db.transaction((tx) =>
      server.use(PlaceOrdersUseCase).execute(tx, orders),
    );
    await server.use(SendTransfersUseCase).execute(transferIds);
    for (const [index, result] of results.entries()) exchanges[index].check([answerFrom(result)]);
    tally.event('operations that went in batches', exchanges.length);
  }

  /** Now and then it is repeated, or raced by a second request like it. */
  async make() {
    const { dice, account, world } = this.person;
    const { trade, sendOnce } = this.request;
    if (sendOnce || dice.chance(0.94)) return this.check([await this.send()]);
    if (dice.chance(0.25)) return this.check([await this.send(), await this.send()], 'sent again');
    // A decline frees money and limits, so it would matter to a rival when the bank answers.
    const isDeclined = account.transfers.some((it) => it.declined && it.answersAt <= world.now);
    if (trade && !isDeclined && dice.chance(0.5)) return this.race();
    this.check(await Promise.all([this.send(), this.send()]), 'sent twice at once');
  }

  /** Nothing else may be using the server. The app would retry with the same key. */
  async makeWithCut() {
    const { stage } = this;
    if (this.request.sendOnce) return this.make();
    const wasCut = await stage.interrupt('request', this.send, 24);
    const answer = await this.send();
    if (wasCut) await stage.server.chaseTransfers();
    this.check([answer]);
  }

  private async race() {
    const rival = new Exchange(this.stage, this.person, this.request);
    const [first, second] = (await Promise.all([this.send(), rival.send()])).sort(inOrderServed);
    this.check([first]);
    rival.check([second], 'raced by its twin');
  }

  private check(answers, fault) {
    const { stage, person, expected } = this;
    const { name, body } = this.request;
    const [{ id }] = answers;
    person.account.hearFromBank();
    person.history.push({ time: person.world.now, name, body, fault, answers });
    if (expected.made) expected.made.id ??= id;
    stage.tally.operation(name, expected.outcome);
    if (fault) stage.tally.fault(`request: ${fault}`);
    if (answers.some((answer) => answer.outcome !== expected.outcome || answer.id !== id)) {
      throw new Difference('answers', { server: answers, model: expected.outcome }, person);
    }
  }
}
