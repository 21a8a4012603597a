"""Selection of the business number that the trunk sees."""

from deskline.calls.models import Party
from deskline.calls.values import Line
from deskline.companies.models import User
from deskline.companies.queries import list_number_assignments
from deskline.core.errors import InvalidInputError


def select_line(user: User, requested_number: str | None) -> Line | None:
    """Return the user's line with `requested_number`, or by default the primary line."""
    lines = _list_lines(user)
    if not requested_number:
        return next(iter(lines), None)
    for line in lines:
        if line.number == requested_number:
            return line
    raise InvalidInputError("invalid_caller_id", "That caller ID isn’t one of your numbers.")


def select_party_line(party: Party, user: User) -> Line | None:
    """Return the line of the call if it is one of the user's, else the primary line."""
    lines = _list_lines(user)
    return party.line if party.line in lines else next(iter(lines), None)


def _list_lines(user: User) -> list[Line]:
    return [
        Line(assignment.number.e164, assignment.number.label)
        for assignment in list_number_assignments(user)
        if assignment.allows_voice
    ]
