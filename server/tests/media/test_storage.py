from datetime import UTC, datetime, timedelta

import pytest

from deskline.core.database import db
from deskline.core.dependencies import get_settings
from deskline.core.transactions import commit_transaction, rollback_transaction
from deskline.media.models import MediaType
from deskline.media.storage import delete_media, get_media_path, store_media
from deskline.media.tasks import delete_orphan_files
from tests.support.api_client import run_isolated


@pytest.fixture
def media_file(app, tmp_path, monkeypatch):
    monkeypatch.setattr(get_settings(), "media_directory", tmp_path)
    return store_media(b"content", MediaType.MP3)


@pytest.fixture
def list_files_after(clock, tmp_path):
    def run_cleanup(**duration):
        # A marker's age comes from its modification time, which follows the system clock.
        clock.set_current_time(datetime.now(UTC) + timedelta(**duration))
        run_isolated(delete_orphan_files)
        return [path for path in tmp_path.rglob("*") if path.is_file()]

    return run_cleanup


def crash_after_commit():
    db.session.commit()
    rollback_transaction()


def test_file_of_an_uncommitted_row_is_deleted(media_file, list_files_after):
    rollback_transaction()

    assert list_files_after(hours=2) == []


def test_file_of_a_transaction_that_may_be_open_is_kept(media_file, list_files_after):
    rollback_transaction()

    assert get_media_path(media_file) in list_files_after(minutes=30)


def test_file_is_kept_after_a_crash_that_follows_its_commit(media_file, list_files_after):
    crash_after_commit()

    assert list_files_after(hours=2) == [get_media_path(media_file)]


def test_file_is_deleted_after_a_crash_that_follows_its_deletion(media_file, list_files_after):
    commit_transaction()
    delete_media(media_file)
    crash_after_commit()

    assert list_files_after(hours=2) == []


def test_file_is_kept_when_its_deletion_rolls_back(media_file, list_files_after):
    commit_transaction()
    delete_media(media_file)
    rollback_transaction()

    assert list_files_after(hours=2) == [get_media_path(media_file)]


def test_file_is_kept_when_the_database_is_not_restored_yet(media_file, list_files_after):
    commit_transaction()
    db.session.delete(media_file)

    assert list_files_after(hours=2) == [get_media_path(media_file)]
