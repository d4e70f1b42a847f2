"""Prepares the database, then runs the development server and its worker until interrupted."""

import argparse
import os
import shutil
import signal
import subprocess
import sys
from contextlib import ExitStack

from dev.databases import create_temporary_database
from dev.settings import SERVER_DIRECTORY, DevSettings

STOP_SIGNALS = (signal.SIGHUP, signal.SIGINT, signal.SIGTERM)


def exit_once(*_: object) -> None:
    """Exit, and ignore later signals so that the clean-up finishes."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit()


def start_module(stack: ExitStack, *arguments: str) -> subprocess.Popen[bytes]:
    """Start a process in its own session, so that it gets one SIGTERM instead of Ctrl-C."""
    command = [sys.executable, "-m", *arguments]
    process = stack.enter_context(subprocess.Popen(command, start_new_session=True))
    stack.callback(process.terminate)
    return process


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="listen on loopback only, import only GB places, and delete all data on exit",
    )
    is_temporary = parser.parse_args().temporary
    port = DevSettings().port
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_once)

    with ExitStack() as stack:
        if is_temporary:
            os.environ["DATABASE_URL"] = stack.enter_context(create_temporary_database())
            data_directory = SERVER_DIRECTORY / "var" / f"temporary-{port}"
            stack.callback(shutil.rmtree, data_directory, ignore_errors=True)
            os.environ["DATA_DIRECTORY"] = str(data_directory)
            os.environ["MEDIA_DIRECTORY"] = str(data_directory / "media")
            os.environ["PUBLIC_BASE_URL"] = f"http://localhost:{port}"
            options = [f"--bind=127.0.0.1:{port}"]
        else:
            options = [f"--bind=0.0.0.0:{port}", "--workers=1", "--reload"]
        prepare_options = ["--country=GB"] if is_temporary else []
        if exit_code := start_module(stack, "dev.prepare", *prepare_options).wait():
            sys.exit(exit_code)
        start_module(stack, "dev.worker")
        options += ["--log-level=error", "--graceful-timeout=1"]
        sys.exit(start_module(stack, "gunicorn", *options, "dev.wsgi:app").wait())


if __name__ == "__main__":
    main()
