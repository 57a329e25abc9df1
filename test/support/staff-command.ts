import { execFile } from 'node:child_process';

interface CommandResult {
  exitCode: number | string;
  stdout: string;
  stderr: string;
}

/** Runs the staff command from source, as an operator would run its build. */
export function runStaffCommand(databaseUrl: string | undefined, ...commandArguments: string[]) {
  return new Promise<CommandResult>((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/src/staff-command.ts', ...commandArguments],
      { env: { ...process.env, DATABASE_URL: databaseUrl } },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
