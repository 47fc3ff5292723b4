from pydantic import Field, SecretStr

from app.settings import ApiSettings


class DevSettings(ApiSettings):
    """Defaults that need no set-up. Production rejects this `secret_key` as a placeholder."""

    database_url: str = "postgresql://crumbtrail:crumbtrail@localhost:5432/crumbtrail_dev"
    secret_key: SecretStr = Field(
        default=SecretStr("crumbtrail-development-only-secret-key"), validate_default=False
    )
    https_only: bool = False
    host: str = "127.0.0.1"
    port: int = 8000
    log_level: str = "info"
