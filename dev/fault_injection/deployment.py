"""The production topology, with its own PostgreSQL and Redis, on loopback."""

import os
import secrets
import shutil
import signal
import subprocess
import sys
from contextlib import ExitStack
from pathlib import Path
from typing import Any, LiteralString

import psycopg

from fault_injection import deploy_files
from fault_injection.deploy_files import HTTPS_PORT, POSTGRES_PORT, REDIS_PORT, SMTP_PORT
from fault_injection.processes import Service

PUBLIC_URL = f"https://127.0.0.1:{HTTPS_PORT}"
POSTGRES_URL = f"postgres://laafi@127.0.0.1:{POSTGRES_PORT}"
ADMIN_EMAIL = "admin@example.org"
ADMIN_PASSWORD = secrets.token_urlsafe()
# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


class Deployment:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.certificate_path = directory / "fullchain.pem"
        postgres_binaries = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        self.environment = {
            "PATH": f"{postgres_binaries}:{os.environ['PATH']}:/usr/sbin",
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "DJANGO_SECRET_KEY": secrets.token_hex(32),
            "DJANGO_SUPERUSER_PASSWORD": ADMIN_PASSWORD,
            "ALLOWED_HOSTS": "127.0.0.1",
            "PUBLIC_URL": PUBLIC_URL,
            "DATABASE_URL": f"{POSTGRES_URL}/laafi",
            "REDIS_URL": f"redis://127.0.0.1:{REDIS_PORT}/0",
            "EMAIL_URL": f"smtp://127.0.0.1:{SMTP_PORT}",
            "CONTACT_EMAIL": "contact@example.org",
            "MEDIA_ROOT": str(directory / "media"),
            # Every simulated device shares one address.
            "REPORT_THROTTLE_RATE": "1000/s",
        }
        self.postgres = self._define_service(
            "postgres", f"postgres -D data -h 127.0.0.1 -p {POSTGRES_PORT} -k .", POSTGRES_PORT
        )
        self.postgres.user = POSTGRES_USER
        self.postgres.stop_signal = signal.SIGINT
        self.redis = self._define_service(
            "redis", f"redis-server --bind 127.0.0.1 --port {REDIS_PORT}", REDIS_PORT
        )
        self.nginx = self._define_service("nginx", "nginx -p . -c nginx.conf -e stderr", HTTPS_PORT)
        self.apis = [self._define_unit("laafi-api@", port) for port in deploy_files.API_PORTS]
        self.units = [
            *self.apis,
            *(self._define_unit("laafi-socket@", port) for port in deploy_files.SOCKET_PORTS),
            self._define_unit("laafi-worker"),
            self._define_unit("laafi-beat"),
        ]

    def start(self, exit_stack: ExitStack) -> None:
        self._create_files()
        _start_services([self.postgres, self.redis, self.nginx], exit_stack)
        self.create_empty_database()
        self.run_management_command("migrate")
        self.run_management_command("createsuperuser", "--no-input", "--email", ADMIN_EMAIL)
        _start_services(self.units, exit_stack)

    def create_empty_database(self) -> None:
        with psycopg.connect(f"{POSTGRES_URL}/postgres", autocommit=True) as connection:
            connection.execute("DROP DATABASE IF EXISTS laafi WITH (FORCE)")
            connection.execute("CREATE DATABASE laafi")

    def fetch_column(self, query: LiteralString, *parameters: object) -> list[Any]:
        with psycopg.connect(self.environment["DATABASE_URL"]) as connection:
            return [row[0] for row in connection.execute(query, parameters)]

    def run_command(self, *command: str | Path, user: str | None = None) -> str:
        return subprocess.check_output(
            command, cwd=self.directory, env=self.environment, user=user, text=True
        )

    def run_management_command(self, *arguments: str) -> str:
        return self.run_command(
            sys.executable, deploy_files.API_DIRECTORY / "manage.py", *arguments
        )

    def read_logs(self) -> str:
        return "".join(path.read_text() for path in self.directory.glob("*.log"))

    def _create_files(self) -> None:
        # PostgreSQL and the nginx workers run as other users when the tests run as root.
        self.directory.chmod(0o755)
        (self.directory / "data").mkdir()
        if POSTGRES_USER:
            shutil.chown(self.directory / "data", POSTGRES_USER)
        initdb = "initdb --no-sync --auth trust --username laafi --locale C.UTF-8 data"
        self.run_command(*initdb.split(), user=POSTGRES_USER)
        openssl = (
            "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test "
            "-addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem"
        )
        self.run_command(*openssl.split())
        config = deploy_files.render_nginx_config(self.directory)
        (self.directory / "nginx.conf").write_text(f"daemon off;\n{config}")

    def _define_service(self, name: str, command: str, port: int) -> Service:
        log_path = self.directory / f"{name}.log"
        return Service(command.split(), log_path, self.directory, self.environment, port)

    def _define_unit(self, name: str, port: int | None = None) -> Service:
        command = deploy_files.read_unit_command(name, directory=self.directory, port=port)
        log_path = self.directory / f"{name}{port or ''}.log"
        return Service(command, log_path, deploy_files.API_DIRECTORY, self.environment, port)


def _start_services(services: list[Service], exit_stack: ExitStack) -> None:
    for service in services:
        service.start()
        exit_stack.callback(service.stop)
    for service in services:
        service.wait_until_listening()
