import os
import subprocess
import sys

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

    def start_module(self, *arguments):
        command = [sys.executable, "-m", *arguments]
        self.processes.append(subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=self.environment))
        return self.processes[-1]

    def start_server(self):
        process = self.start_module(
            "gunicorn", f"--bind=127.0.0.1:{self.port}", "trotback.wsgi:app"
        )
        wait_until(lambda: is_port_open(self.port))
        return process

    def start_worker(self):
        return self.start_module("trotback.worker")
