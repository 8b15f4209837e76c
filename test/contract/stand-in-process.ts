// Runs the stand-in server for the contract suite. It prints its URL, then answers each JSON
// command on standard input with one JSON line.
import { createInterface } from "node:readline";

import { StandInServer } from "../stand-in-server/server";

const server = new StandInServer();

const commands = {
  reset: (timestamp: number) => {
    server.reset();
    server.clock.freeze(timestamp);
  },
  advanceClock: (durationMs: number) => server.clock.advance(durationMs),
  addAdmin: () => server.addAdmin().email,
  addBank: () => server.addBank().id,
};

async function main(): Promise<void> {
  await server.start();
  console.log(JSON.stringify(server.url));
  for await (const line of createInterface(process.stdin)) {
    const [name, argument]: [keyof typeof commands, number] = JSON.parse(line);
    console.log(JSON.stringify(commands[name](argument) ?? null));
  }
  await server.stop();
}

void main();
