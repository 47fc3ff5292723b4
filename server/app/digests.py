import hmac

from app.settings import ApiSettings


def compute_digest(settings: ApiSettings, *parts: str) -> str:
    """Return an HMAC of `parts`, which a copy of the database alone cannot brute-force."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, "\x00".join(parts).encode(), "sha256").hexdigest()
