import { AsyncLocalStorage } from 'node:async_hooks';

/** Kills this process at the nth step of one kind of work, so that a kill never misses. */
export class Fuse {
  #work = new AsyncLocalStorage();
  #target;
  #stepsLeft;

  arm(work, steps) {
    [this.#target, this.#stepsLeft] = [work, steps];
  }

  step() {
    if (!this.#target || this.#work.getStore() !== this.#target) return;
    if (--this.#stepsLeft === 0) process.kill(process.pid, 'SIGKILL');
  }

  /** Its start and its end are steps too. */
  during(work, perform) {
    return this.#work.run(work, async () => {
      this.step();
      const result = await perform();
      this.step();
      return result;
    });
  }
}
