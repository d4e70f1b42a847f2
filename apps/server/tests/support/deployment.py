import os
import subprocess
import sys

import psutil

from dev.settings import SERVER_DIRECTORY
from tests.factories.settings import DEFAULT_SETTINGS
from tests.support.concurrency import wait_until
from tests.support.ports import find_free_port, is_port_open


class Deployment:
    """Runs the production commands on loopback, against local SMTP and Expo servers."""

    def __init__(self, smtp_server, expo_server, **settings):
        self.port = find_free_port()
        self.base_url = f"http://127.0.0.1:{self.port}"
        self.processes = []
        self.server = None
        settings = {
            **DEFAULT_SETTINGS,
            "smtp_port": smtp_server.port,
            "smtp_security": "none",
            "expo_push_base_url": expo_server.base_url,
            **settings,
        }
        self.environment = os.environ | {key.upper(): str(value) for key, value in settings.items()}

    def __enter__(self):
        return self

    def __exit__(self, *_):
        for process in self.processes:
            process.terminate()
        for process in self.processes:
            process.wait()

    def start_module(self, *arguments, **variables):
        command = [sys.executable, "-m", *arguments]
        environment = self.environment | variables
        self.processes.append(subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment))
        return self.processes[-1]

    def start_server(self, *options):
        self.server = self.start_module(
            "gunicorn", f"--bind=127.0.0.1:{self.port}", *options, "trotback.wsgi:app"
        )
        wait_until(lambda: is_port_open(self.port))
        return self.server

    def start_worker(self, **variables):
        return self.start_module("trotback.worker", **variables)

    def get_web_process(self):
        """Return the process that serves requests under `--workers=1`."""
        (process,) = wait_until(psutil.Process(self.server.pid).children)
        return process
