"""Adapts the paths and ports of the files in deploy/ to a temporary directory."""

import re
import shlex
from pathlib import Path

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
API_DIRECTORY = ROOT_DIRECTORY / "apps" / "api"
DEPLOY_DIRECTORY = ROOT_DIRECTORY / "deploy"

HTTP_PORT, HTTPS_PORT, POSTGRES_PORT, REDIS_PORT, SMTP_PORT = range(8150, 8155)
API_PORTS = (8161, 8162)
SOCKET_PORTS = (8171, 8172)


def render_nginx_config(directory: Path) -> str:
    temporary_paths = "".join(
        f"{module}_temp_path {directory}/{module};"
        for module in ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")
    )
    replacements = {
        "/run/": f"{directory}/",
        "/var/log/nginx/": f"{directory}/",
        "/etc/letsencrypt/live/laafi/": f"{directory}/",
        "http {": f"http {{ {temporary_paths}",
        "listen 80": f"listen 127.0.0.1:{HTTP_PORT}",
        "listen 443": f"listen 127.0.0.1:{HTTPS_PORT}",
        ":8001": f":{API_PORTS[0]}",
        ":8002": f":{API_PORTS[1]}",
        ":8011": f":{SOCKET_PORTS[0]}",
        ":8012": f":{SOCKET_PORTS[1]}",
    }
    config = (DEPLOY_DIRECTORY / "nginx.conf").read_text()
    for original, replacement in replacements.items():
        if original not in config:
            raise ValueError(f"deploy/nginx.conf does not contain {original!r}")
        config = config.replace(original, replacement)
    return config


def read_unit_command(unit_name: str, *, directory: Path, port: int | None) -> list[str]:
    unit = (DEPLOY_DIRECTORY / "systemd" / f"{unit_name}.service").read_text()
    [command] = re.findall(r"^ExecStart=(.*)$", unit, re.M)
    return [
        argument.replace("/opt/laafi", str(ROOT_DIRECTORY))
        .replace("/var/lib/laafi", str(directory))
        .replace("%i", str(port))
        for argument in shlex.split(command)
    ]
