/** Thrown by a rule that won't make a change. The message is for the user. */
export class Refusal extends Error {
  constructor(message, { needsPro = false } = {}) {
    super(message);
    this.needsPro = needsPro;
  }
}
