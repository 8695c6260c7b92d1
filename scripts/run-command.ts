import { AuthoringError } from './content/authoring-error';

/** Runs a command-line entry point. An AuthoringError is printed without a stack trace. */
export function runCommand(command: (args: string[]) => Promise<void>): void {
  command(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof AuthoringError ? error.message : error);
    process.exitCode = 1;
  });
}
