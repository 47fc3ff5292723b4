"""The worker with mail printed to the console: `python -m dev.worker`."""

import asyncio

from app.worker import run_worker
from dev.console_mailer import ConsoleMailer
from dev.settings import DevSettings

if __name__ == "__main__":
    asyncio.run(run_worker(DevSettings(), ConsoleMailer()))
