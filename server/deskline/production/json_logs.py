"""Logs as one JSON object a line."""

import json
import logging
import re
import traceback
from datetime import UTC, datetime

from deskline.core.logs import get_log_fields

# Database and validation errors quote user data after their first line, also inside a repr.
LINE_BREAK = re.compile(r"\n|\\n")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": _get_first_line(record.getMessage()),
            **get_log_fields(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            entry["error"] = f"{type(error).__name__}: {_get_first_line(str(error))}"
            entry["traceback"] = "".join(traceback.format_tb(error.__traceback__))
        return json.dumps(entry, default=str)


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # Below WARNING, libraries log URLs with secrets, job arguments and typed user IDs.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("deskline").setLevel(level)


def _get_first_line(text: str) -> str:
    return LINE_BREAK.split(text.strip(), maxsplit=1)[0]
