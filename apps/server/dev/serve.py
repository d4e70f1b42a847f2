"""Prepares the database, then runs the development server and its worker until interrupted."""

import argparse
import os
import signal
import subprocess
import sys
from contextlib import ExitStack, suppress
from tempfile import TemporaryDirectory

from dev.databases import create_temporary_database
from dev.settings import DevSettings


def start_module(stack: ExitStack, *arguments: str) -> subprocess.Popen[bytes]:
    process = stack.enter_context(subprocess.Popen([sys.executable, "-m", *arguments]))
    stack.callback(process.send_signal, signal.SIGINT)
    return process


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="listen on loopback only, with a database and media that are deleted on exit",
    )
    is_temporary = parser.parse_args().temporary
    port = DevSettings().port
    signal.signal(signal.SIGTERM, signal.default_int_handler)

    with ExitStack() as stack, suppress(KeyboardInterrupt):
        if is_temporary:
            os.environ["DATABASE_URL"] = stack.enter_context(create_temporary_database())
            os.environ["DATA_DIRECTORY"] = stack.enter_context(TemporaryDirectory())
            os.environ["PUBLIC_BASE_URL"] = f"http://localhost:{port}"
            options = [f"--bind=127.0.0.1:{port}"]
        else:
            options = [f"--bind=0.0.0.0:{port}", "--workers=1", "--reload"]
        if exit_code := start_module(stack, "dev.prepare").wait():
            sys.exit(exit_code)
        start_module(stack, "dev.worker")
        options += ["--log-level=warning", "--graceful-timeout=1"]
        sys.exit(start_module(stack, "gunicorn", *options, "dev.wsgi:app").wait())


if __name__ == "__main__":
    main()
