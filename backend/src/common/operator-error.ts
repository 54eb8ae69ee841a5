/** A fault that whoever runs the server can mend. The command line prints it as one line. */
export class OperatorError extends Error {}
