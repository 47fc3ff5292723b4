"""A private PostgreSQL cluster that a test may kill."""

import os
import shutil
import signal
import subprocess
import tempfile
from contextlib import contextmanager, suppress
from pathlib import Path

import psycopg

from dev.databases import connect_with_autocommit
from dev.processes import find_free_port, wait_until

# PostgreSQL refuses to run as root.
OS_USER = "postgres" if os.geteuid() == 0 else None


def find_program(name):
    """Debian and Ubuntu keep the server programs outside PATH."""
    path = shutil.which(name) or max(
        Path("/usr/lib/postgresql").glob(f"*/bin/{name}"), default=None
    )
    if path is None:
        raise FileNotFoundError(f"Add the directory of PostgreSQL's {name} program to PATH")
    return path


class PostgresCluster:
    def __init__(self, data_directory):
        self.data_directory = data_directory
        self.port = find_free_port()
        self.url = f"postgresql://crumbtrail@127.0.0.1:{self.port}/postgres"
        self.process = None

    def run_program(self, name, *arguments):
        return subprocess.Popen(
            [find_program(name), "-D", self.data_directory, *arguments],
            user=OS_USER,
            cwd=self.data_directory,
            stdout=subprocess.DEVNULL,
            stderr=subprocess.DEVNULL,
        )

    def initialize(self):
        arguments = ("--username=crumbtrail", "--auth=trust", "--encoding=UTF8", "--no-sync")
        assert self.run_program("initdb", *arguments).wait() == 0

    def start(self):
        wait_until(self.try_to_start, "PostgreSQL accepts connections")

    def try_to_start(self):
        # After a kill, a new postmaster exits for as long as old backends hold the shared memory.
        if self.process is None or self.process.poll() is not None:
            self.process = self.run_program(
                "postgres", "-p", str(self.port), "-h", "127.0.0.1", "-k", ""
            )
        try:
            connect_with_autocommit(self.url).close()
        except psycopg.OperationalError:
            return False
        return True

    def kill(self):
        """Send SIGKILL to the postmaster and to every process that it started."""
        with connect_with_autocommit(self.url) as sql:
            rows = sql.execute("SELECT pid FROM pg_stat_activity").fetchall()
            self.process.kill()
            for (process_id,) in rows:
                with suppress(ProcessLookupError):
                    os.kill(process_id, signal.SIGKILL)
        self.process.wait()

    def stop(self):
        self.process.send_signal(signal.SIGINT)
        self.process.wait()


@contextmanager
def run_postgres_cluster():
    with tempfile.TemporaryDirectory() as data_directory:
        if OS_USER:
            shutil.chown(data_directory, OS_USER)
        cluster = PostgresCluster(data_directory)
        cluster.initialize()
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.stop()
