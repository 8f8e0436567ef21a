import { getSystemErrorMap } from 'node:util';

/** The input is at fault and not the program, so the message is all that the user needs to see. */
export class Failure extends Error {
  constructor(
    message: string,
    readonly exitCode = 1,
  ) {
    super(message);
  }
}

export function usageFailure(message: string): Failure {
  return new Failure(`${message}\nSee schedule-viewer --help.`, 2);
}

/** Words an error of the file system, and passes any other on as it is. */
export function fileFailure(error: unknown, verb: 'read' | 'write', path: string): unknown {
  const reason = getSystemErrorMap().get((error as NodeJS.ErrnoException).errno ?? 0)?.[1];
  return reason ? new Failure(`Cannot ${verb} ${path}: ${reason}.`) : error;
}
