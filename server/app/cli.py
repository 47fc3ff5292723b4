"""Operator commands: `python -m app.cli --help`."""

import argparse
import asyncio
import sys

from app.auth.schemas import normalize_email
from app.auth.service import find_account
from app.auth.sessions import end_all_sessions
from app.database import open_database
from app.entitlements.service import set_sync_add_on
from app.settings import DatabaseSettings


def parse_arguments(argv: list[str]) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m app.cli", description="Reads DATABASE_URL.")
    commands = parser.add_subparsers(dest="command", required=True)
    for name, description in (
        ("grant", "give an account the sync add-on"),
        ("revoke", "remove the sync add-on from an account and keep its records"),
    ):
        commands.add_parser(name, help=description).add_argument("email", type=parse_email)
    commands.add_parser("end-sessions", help="end every session; run after a database restore")
    return parser.parse_args(argv)


def parse_email(text: str) -> str:
    try:
        return normalize_email(text)
    except ValueError as error:
        raise argparse.ArgumentTypeError(str(error)) from error


async def run_command(arguments: argparse.Namespace) -> int:
    """Return the process exit code."""
    async with open_database(DatabaseSettings()) as session_factory, session_factory() as db:
        if arguments.command == "end-sessions":
            await end_all_sessions(db)
            print("Ended all sessions.")
            return 0

        account = await find_account(db, arguments.email)
        if account is None:
            print(f"No account has the e-mail address {arguments.email}.", file=sys.stderr)
            return 1
        is_granted = arguments.command == "grant"
        await set_sync_add_on(db, account.id, is_granted=is_granted)
        print(f"Sync add-on {'granted' if is_granted else 'revoked'} for {account.email}.")
        return 0


def main(argv: list[str]) -> int:
    return asyncio.run(run_command(parse_arguments(argv)))


if __name__ == "__main__":
    sys.exit(main(sys.argv[1:]))
