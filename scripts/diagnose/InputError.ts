/** A line that cannot be answered. Its message is printed and the run continues. */
export class InputError extends Error {}
