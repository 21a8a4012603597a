"""CPU-bound work that must not block the gevent event loop."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from gevent import get_hub
from gevent.util import wrap_errors

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run `function` in a native thread, which has no application context."""
    # The pool prints the traceback of any exception that it sees, even one that the caller handles.
    result: Result | Exception = get_hub().threadpool.apply(
        wrap_errors((Exception,), function), args, kwargs
    )
    if isinstance(result, Exception):
        raise result
    return result
