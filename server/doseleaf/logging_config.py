"""Logging that holds nothing about a user or a request's content."""

import logging
import traceback
from typing import TextIO

# Other libraries put URLs, SQL parameters or request bytes in their messages.
TRUSTED_LOGGER_PREFIXES = ("doseleaf.", "uvicorn.error")


class PrivateFormatter(logging.Formatter):
    """Omits exception messages, and replaces a library's message with its source location."""

    def format(self, record: logging.LogRecord) -> str:
        is_trusted = record.name.startswith(TRUSTED_LOGGER_PREFIXES)
        message = record.getMessage() if is_trusted else f"at {record.filename}:{record.lineno}"
        lines = [f"{self.formatTime(record)} {record.levelname} {record.name} {message}"]
        if record.exc_info and record.exc_info[1]:
            lines += _describe_exception(traceback.TracebackException(*record.exc_info))
        return "\n".join(lines)


def configure_logging(stream: TextIO | None = None) -> None:
    handler = logging.StreamHandler(stream)
    handler.setFormatter(PrivateFormatter())
    handler.setLevel(logging.INFO)
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for name in ("doseleaf", "uvicorn.error"):
        logging.getLogger(name).setLevel(logging.INFO)
    # It warns whenever a tick is skipped because the previous one is still sending.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)


def _describe_exception(exception: traceback.TracebackException) -> list[str]:
    lines = [exception.exc_type.__qualname__]
    lines += [f"  {frame.filename}:{frame.lineno} in {frame.name}" for frame in exception.stack]
    for cause in (*(exception.exceptions or ()), exception.__cause__ or exception.__context__):
        if cause:
            lines += ["caused by", *_describe_exception(cause)]
    return lines
