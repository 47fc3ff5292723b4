"""Prints the OpenAPI document: `python -m dev.print_openapi`. Needs no database."""

import json

from dev.server import create_dev_app
from dev.settings import DevSettings

if __name__ == "__main__":
    print(json.dumps(create_dev_app(DevSettings()).openapi()))
