import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

/**
 * Starts a server. `ready` resolves once its output contains `readyText`; only output after that is
 * printed. `exited` resolves, when the process has ended, with the output that was buffered.
 */
export function startServerProcess({ command, args, env, readyText }) {
  // In its own process group the server gets no SIGINT from the terminal, only the one from stop().
  // After a second SIGINT the Firebase CLI exits without stopping Java.
  const child = spawn(command, args, { env, detached: true, stdio: ["ignore", "pipe", "pipe"] });
  let isReady = false;
  let startupOutput = "";

  const ready = new Promise((resolve) => {
    function handleLine(line) {
      if (child.killed) return;
      if (isReady) {
        console.log(line);
        return;
      }
      startupOutput += `${line}\n`;
      if (line.includes(readyText)) resolve();
    }
    createInterface({ input: child.stdout }).on("line", handleLine);
    createInterface({ input: child.stderr }).on("line", handleLine);
  });
  // Set asynchronously, so that the remaining lines of the ready message are not printed.
  ready.then(() => {
    isReady = true;
  });
  const exited = once(child, "close").then(() => (isReady ? "" : startupOutput));

  function stop() {
    if (!child.killed) child.kill("SIGINT");
    return exited;
  }
  return { ready, exited, stop };
}
