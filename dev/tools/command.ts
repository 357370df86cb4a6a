import { readFileSync } from 'node:fs';
import { getSystemErrorMap } from 'node:util';
import type { z } from 'zod';

export function getErrorMessage(error: unknown): string {
  const { errno, message } = error as NodeJS.ErrnoException;
  // The message of a system error repeats the path and names the system call.
  return getSystemErrorMap().get(errno ?? 0)?.[1] ?? message;
}

/** Calls `action`. An error that it throws is thrown again with `context` before its message. */
export function withErrorContext<Result>(context: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    throw new Error(`${context}: ${getErrorMessage(error)}`, { cause: error });
  }
}

/** Reads a UTF-8 file and parses it. Every error names `path`. */
export function parseTextFile<Result>(path: string, parse: (text: string) => Result): Result {
  return withErrorContext(path, () => parse(new TextDecoder().decode(readFileSync(path))));
}

/** Like `schema.parse`, with a one-line error that names the first invalid field. */
export function parseWithSchema<Result>(schema: z.ZodType<Result>, value: unknown): Result {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [{ path, message }] = result.error.issues;
  throw new Error(path.length > 0 ? `${path.join('.')}: ${message}` : message);
}

/** Runs a command-line tool. A failure prints its message to stderr and exits with code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
