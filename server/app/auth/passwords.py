"""Password hashing. bcrypt runs in a thread so that it does not block the event loop."""

import asyncio

import bcrypt

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72


async def hash_password(password: str, rounds: int) -> str:
    password_hash = await asyncio.to_thread(
        bcrypt.hashpw, password.encode(), bcrypt.gensalt(rounds)
    )
    return password_hash.decode()


async def verify_password(password: str, password_hash: str) -> bool:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    return await asyncio.to_thread(bcrypt.checkpw, password.encode(), password_hash.encode())


def build_dummy_hash(rounds: int) -> str:
    """Return a hash that no password matches and that costs `rounds` to verify."""
    return bcrypt.gensalt(rounds).decode()
