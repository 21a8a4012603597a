from contextlib import contextmanager

from sqlalchemy import event

from deskline.core.database import db


@contextmanager
def record_queries():
    """Yield a list that receives each SQL statement executed inside the block."""
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    db.session.flush()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
