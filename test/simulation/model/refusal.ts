class Refused {
  constructor(readonly code) {}
}

export function refuseIf(condition, code) {
  if (condition) throw new Refused(code);
}

/** `accepted` with what the request made, or the code of its refusal. */
export function attempt(request) {
  try {
    return { outcome: 'accepted', made: request() };
  } catch (thrown) {
    if (thrown instanceof Refused) return { outcome: thrown.code };
    throw thrown;
  }
}
