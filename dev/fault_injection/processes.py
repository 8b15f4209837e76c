import signal
import socket
import subprocess
import time
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path

import psutil


def wait_until(condition: Callable[[], object], *, timeout: float = 60) -> float:
    """Return the seconds that elapsed before `condition` became true."""
    start = time.monotonic()
    while not condition():
        if time.monotonic() - start > timeout:
            raise TimeoutError(f"The condition is still false after timeout={timeout} seconds")
        time.sleep(0.05)
    return time.monotonic() - start


def check_port_free(port: int) -> None:
    socket.create_server(("127.0.0.1", port)).close()


@dataclass
class Service:
    """A child process that can be killed, suspended and started again."""

    command: list[str]
    log_path: Path
    working_directory: Path
    environment: dict[str, str]
    port: int | None = None
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGTERM
    process: psutil.Popen = field(init=False)

    def start(self) -> None:
        if self.port is not None:
            check_port_free(self.port)
        with self.log_path.open("ab") as log_file:
            self.process = psutil.Popen(
                self.command,
                cwd=self.working_directory,
                env=self.environment,
                user=self.user,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def wait_until_listening(self) -> None:
        wait_until(self._is_listening, timeout=120)

    def stop(self) -> None:
        if self.process.poll() is not None:
            return
        processes = [self.process, *self.process.children(recursive=True)]
        self.process.send_signal(self.stop_signal)
        with suppress(psutil.TimeoutExpired):
            self.process.wait(timeout=20)
        for process in processes:
            with suppress(psutil.NoSuchProcess):
                process.kill()

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()

    def _is_listening(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"{self.command[0]} exited:\n{self.log_path.read_text()}")
        return self.port is None or any(
            connection.status == psutil.CONN_LISTEN for connection in self.process.net_connections()
        )
