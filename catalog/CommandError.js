/** An expected failure of a catalog command. The CLI prints its message without a stack trace. */
export class CommandError extends Error {
  name = 'CommandError';
}
