"""CPU-bound work that must not block the gevent event loop."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from gevent import get_hub

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run `function` in a native thread, which has no application context."""
    return get_hub().threadpool.apply(function, args, kwargs)
