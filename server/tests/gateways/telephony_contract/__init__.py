"""The behavior that every `TelephonyGateway` has. A subclass supplies the `driver` fixture."""

import pytest

pytest.register_assert_rewrite(
    f"{__name__}.bridges", f"{__name__}.channels", f"{__name__}.driver", f"{__name__}.media"
)
