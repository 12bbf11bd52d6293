/** A missing prerequisite or a wrong argument. Its message is one line that says what to do. */
export class CommandError extends Error {}
