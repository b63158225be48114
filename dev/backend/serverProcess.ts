import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { promisify } from "node:util";

import { waitUntil } from "./waitUntil";

export const REPOSITORY_DIRECTORY = path.join(__dirname, "../..");
export const DEV_DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dev/.data");

const BINARY_PATH = path.join(DEV_DATA_DIRECTORY, "bin/machan");

const runProgram = promisify(execFile);

export type ServerEnvironment = Record<string, string>;
export type RunCli = (args: string[], stdin?: string) => Promise<string>;

export async function buildServer() {
  const serverDirectory = path.join(REPOSITORY_DIRECTORY, "server");
  await runProgram("go", ["-C", serverDirectory, "build", "-o", BINARY_PATH, "./cmd/machan"]);
}

/** The returned function resolves with standard output, and rejects on a non-zero exit code. */
export function createCliRunner(environment: ServerEnvironment): RunCli {
  return async (args, stdin) => {
    const execution = runProgram(BINARY_PATH, args, { env: { ...process.env, ...environment } });
    execution.child.stdin?.end(stdin);
    return (await execution).stdout;
  };
}

/** Runs `machan serve`, and resolves once `apiUrl` is healthy. */
export async function startServer(environment: ServerEnvironment, apiUrl: string) {
  const child = spawn(BINARY_PATH, ["serve"], {
    env: { ...process.env, ...environment },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exit = once(child, "exit");

  async function stop() {
    child.kill();
    await exit;
  }

  try {
    await waitUntil(`${apiUrl} is healthy`, async () => {
      const exitStatus = child.exitCode ?? child.signalCode;
      if (exitStatus !== null) throw new Error(`machan serve exited with ${exitStatus}`);
      const response = await fetch(`${apiUrl}/healthz`).catch(() => null);
      return response?.ok ?? false;
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { processId: child.pid, stop };
}
