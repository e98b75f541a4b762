const add = (counts, name, count = 1) => (counts[name] = (counts[name] ?? 0) + count);

const sumOf = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);

/** What a run did. An operation is one request, however many times it was sent. */
export class Tally {
  accepted = {};
  refused = {};
  faults = {};
  events = {};

  operation(name, outcome) {
    if (outcome === 'accepted') add(this.accepted, name);
    else add(this.refused, outcome);
  }

  fault(name) {
    add(this.faults, name);
  }

  event(name, count) {
    add(this.events, name, count);
  }

  include(other) {
    for (const [group, counts] of Object.entries(other)) {
      for (const [name, count] of Object.entries(counts)) add(this[group], name, count);
    }
  }

  summary() {
    const [accepted, refused, faults] = [this.accepted, this.refused, this.faults].map(sumOf);
    return `${accepted + refused} operations (${accepted} accepted, ${refused} refused), ${faults} faults`;
  }

  details() {
    const linesOf = (counts) =>
      Object.keys(counts)
        .sort()
        .map((name) => `${String(counts[name]).padStart(9)}  ${name}`);
    return Object.entries(this)
      .flatMap(([group, counts]) => [group, ...linesOf(counts)])
      .join('\n');
  }
}
