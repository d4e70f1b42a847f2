import os
import pwd
import shutil
import subprocess
import tempfile
from pathlib import Path

from tests.support.ports import find_free_port


def find_binary_directory():
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


class PostgresCluster:
    """A temporary PostgreSQL server on loopback, which a test may crash."""

    def __init__(self):
        self.port = find_free_port()
        self.database_url = f"postgresql://trotback@127.0.0.1:{self.port}/postgres"
        # Other users cannot enter pytest's tmp_path.
        self.directory = Path(tempfile.mkdtemp(prefix="trotback-postgres-"))
        self.credentials = {}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            account = pwd.getpwnam("nobody")
            os.chown(self.directory, account.pw_uid, account.pw_gid)
            self.credentials = {"user": account.pw_uid, "group": account.pw_gid, "extra_groups": []}

    def __enter__(self):
        options = ["--username=trotback", "--auth=trust", "--encoding=UTF8", "--locale=C"]
        self.run_program("initdb", "--no-sync", *options)
        self.start()
        return self

    def __exit__(self, *_):
        if (self.directory / "data" / "postmaster.pid").exists():
            self.crash()
        shutil.rmtree(self.directory)

    def run_program(self, name, *arguments):
        command = [find_binary_directory() / name, "--pgdata=data", *arguments]
        subprocess.run(command, cwd=self.directory, check=True, timeout=120, **self.credentials)

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -k '' -c fsync=off"
        self.run_program("pg_ctl", "--log=server.log", f"--options={options}", "start")

    def crash(self):
        """Stop without a checkpoint, so that the next start replays the write-ahead log."""
        self.run_program("pg_ctl", "--mode=immediate", "stop")
