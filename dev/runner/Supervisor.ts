import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const STOP_TIMEOUT_MS = 20_000;

export interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  /** Receives each line of stdout and stderr. By default they are printed after `name`. */
  onLine?: (line: string) => void;
}

/** Owns the runner's child processes and stops all of them before it exits. */
export class Supervisor {
  private readonly children = new Set<ChildProcess>();
  private isExiting = false;

  /** Starts a server. If it exits, the runner fails. */
  startServer(options: ProcessOptions): void {
    this.runProcess(options).then(
      exitCode => this.exitWithError(createExitError(options, exitCode)),
      error => this.exitWithError(error),
    );
  }

  /** Runs a command to its end and rejects unless it succeeds. */
  async runTask(options: ProcessOptions): Promise<void> {
    const exitCode = await this.runProcess(options);
    if (exitCode !== 0) {
      throw createExitError(options, exitCode);
    }
  }

  /** Runs a command to its end and returns its exit code. */
  async runProcess(options: ProcessOptions): Promise<number> {
    if (this.isExiting) {
      throw new Error(`Cannot start ${options.name}: the runner is exiting.`);
    }
    // In its own process group a child gets one signal on Ctrl-C, not two.
    // A second one makes the Firebase CLI exit without stopping Firestore.
    const child = spawn(options.command, options.args, {
      cwd: options.cwd,
      env: { ...process.env, ...options.env },
      stdio: ['ignore', 'pipe', 'pipe'],
      detached: true,
    });
    const onLine = options.onLine ?? (line => printLine(options.name, line));
    createInterface(child.stdout).on('line', onLine);
    createInterface(child.stderr).on('line', onLine);
    this.children.add(child);
    try {
      await once(child, 'close');
      return child.exitCode ?? 1;
    } finally {
      this.children.delete(child);
    }
  }

  async exitWithCode(exitCode: number, lastLine?: string): Promise<void> {
    if (this.isExiting) {
      return;
    }
    this.isExiting = true;
    await Promise.all([...this.children].map(stopProcessGroup));
    if (lastLine !== undefined) {
      console.log(lastLine);
    }
    process.stdout.write('', () => process.exit(exitCode));
  }

  exitWithError(error: unknown): Promise<void> {
    const message = error instanceof Error ? error.message : String(error);
    return this.exitWithCode(1, message);
  }
}

/** Runs `main`, and stops its child processes on an error, Ctrl-C or SIGTERM. */
export function runSupervised(
  main: (supervisor: Supervisor) => Promise<void>,
): void {
  const supervisor = new Supervisor();
  process.on('SIGHUP', () => supervisor.exitWithCode(129));
  process.on('SIGINT', () => supervisor.exitWithCode(130));
  process.on('SIGTERM', () => supervisor.exitWithCode(143));
  process.on('uncaughtException', error => supervisor.exitWithError(error));
  main(supervisor).catch(error => supervisor.exitWithError(error));
}

export function printLine(processName: string, line: string): void {
  if (line.trim() !== '') {
    console.log(`[${processName}] ${line}`);
  }
}

/** A negative pid is a process group. Does nothing if the target has exited. */
export function sendSignal(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(pid, signal);
  } catch (error) {
    const hasExited =
      error instanceof Error && 'code' in error && error.code === 'ESRCH';
    if (!hasExited) {
      throw error;
    }
  }
}

function createExitError({ name }: ProcessOptions, exitCode: number): Error {
  return new Error(`Process "${name}" exited with code ${exitCode}.`);
}

async function stopProcessGroup(child: ChildProcess): Promise<void> {
  const { pid, exitCode, signalCode } = child;
  if (pid === undefined || exitCode !== null || signalCode !== null) {
    return;
  }
  sendSignal(-pid, 'SIGINT');
  const killTimer = setTimeout(
    () => sendSignal(-pid, 'SIGKILL'),
    STOP_TIMEOUT_MS,
  );
  await once(child, 'exit');
  clearTimeout(killTimer);
}
