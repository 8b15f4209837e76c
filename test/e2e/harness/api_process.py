"""Serves the real API with Daphne on a temporary database, until standard input closes.

Each input line is a JSON call of a function in `commands`. Each output line is a JSON result; the
first one is the server's URL.
"""

import json
import os
import signal
import sys
import threading
import traceback
from importlib import import_module

from daphne.server import Server

from scripts.database import create_temporary_database


def write_message(**message: object) -> None:
    print(json.dumps(message, default=str), flush=True)


def execute_commands(server: Server) -> None:
    commands = import_module("e2e.harness.commands")
    host, port = server.listening_addresses[0]
    write_message(result=f"http://{host}:{port}")
    try:
        for line in sys.stdin:
            call = json.loads(line)
            try:
                write_message(result=getattr(commands, call["name"])(**call["arguments"]))
            except Exception:
                write_message(error=traceback.format_exc())
    finally:
        os.kill(os.getpid(), signal.SIGTERM)


def main() -> None:
    with create_temporary_database("e2e") as database_url:
        os.environ["DATABASE_URL"] = database_url
        application = import_module("config.asgi").application
        thread = threading.Thread(target=lambda: execute_commands(server), daemon=True)
        server = Server(application, ["tcp:0:interface=127.0.0.1"], ready_callable=thread.start)
        server.run()


if __name__ == "__main__":
    main()
