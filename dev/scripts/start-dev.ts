import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { connect } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import concurrently, { type ConcurrentlyCommandInput } from "concurrently";

const PYTHON = "dev/scripts/python";
const PORTS = { api: 8000, metro: 8081, preview: 8082 };
const POLL_INTERVAL_MS = 500;

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, "localhost");
  return once(socket, "connect")
    .then(() => true)
    .catch(() => false)
    .finally(() => socket.destroy());
}

function listCommands(): ConcurrentlyCommandInput[] {
  const celery = `${PYTHON} -m celery --app config.celery --quiet`;
  const celeryCommands = [
    { name: "worker", command: `${celery} worker --pool solo` },
    { name: "beat", command: `${celery} beat --scheduler celery.beat:Scheduler` },
  ];
  return [
    {
      name: "api",
      // All interfaces, so that a phone on the same network can connect.
      command: `${PYTHON} -m daphne -v 0 -b 0.0.0.0 -p ${PORTS.api} scripts.asgi:application`,
    },
    ...(process.env.REDIS_URL ? celeryCommands : []),
    {
      name: "preview",
      command: `expo start --web --port ${PORTS.preview}`,
      cwd: "dev/preview",
      env: { BROWSER: "none" },
    },
    // Metro prints its QR code only when it owns the terminal.
    { name: "metro", command: `expo start --port ${PORTS.metro}`, cwd: "apps/mobile", raw: true },
  ];
}

async function printAddressesWhenListening(): Promise<void> {
  for (const port of Object.values(PORTS)) {
    do await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
    while (!(await isListening(port)));
  }
  console.log(`
  Phone            scan the QR code above (Metro, port ${PORTS.metro})
  Browser preview  http://localhost:${PORTS.preview}
  API              http://localhost:${PORTS.api}
`);
}

async function main(): Promise<number> {
  if (existsSync(".env")) process.loadEnvFile(".env");
  process.env.DJANGO_SETTINGS_MODULE ??= "config.settings.development";
  process.env.EXPO_OFFLINE ??= "1";
  process.env.PYTHONUNBUFFERED = "1";

  for (const [name, port] of Object.entries(PORTS)) {
    if (await isListening(port)) {
      console.error(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
      return 1;
    }
  }
  const preparation = spawnSync(PYTHON, ["-m", "scripts.prepare_database"], { stdio: "inherit" });
  if (preparation.status !== 0) return 1;

  void printAddressesWhenListening();
  const { result } = concurrently(listCommands(), {
    killOthersOn: ["success", "failure"],
    killTimeout: 10_000,
    successCondition: "first",
  });
  return result.then(() => 0).catch(() => 1);
}

void main().then((exitCode) => process.exit(exitCode));
