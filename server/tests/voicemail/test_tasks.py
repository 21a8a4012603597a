from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest

from deskline.gateways.transcription import (
    TranscriptionRejectedError,
    TranscriptionUnavailableError,
)
from deskline.voicemail import tasks
from tests.support.api_client import run_isolated
from tests.support.uploads import fetch_tone_frequency, list_media_paths
from tests.voicemail.factories import create_voicemail, list_voicemails


@pytest.fixture
def voicemail(user):
    return create_voicemail(user)


def transcribe(client, voicemail):
    run_isolated(tasks.transcribe_voicemail.delay, str(voicemail.id))
    return client.get(f"/voicemail/{voicemail.id}").json


def test_transcription_is_retried_after_outage(client, voicemail, gateways):
    results = [TranscriptionUnavailableError(), TranscriptionUnavailableError(), " Hello.\0\n"]
    gateways.transcription.transcribe_audio = Mock(side_effect=results)

    result = transcribe(client, voicemail)

    assert (result["transcriptState"], result["transcript"]) == ("ready", "Hello.")


@pytest.mark.parametrize(
    ("side_effect", "expected_request_count"),
    [
        (TranscriptionUnavailableError(), tasks.MAX_RETRY_COUNT + 1),
        (TranscriptionRejectedError(), 1),
        ([" "], 1),
    ],
)
def test_failed_transcript_keeps_audio(
    client, voicemail, gateways, side_effect, expected_request_count
):
    gateways.transcription.transcribe_audio = Mock(side_effect=side_effect)

    result = transcribe(client, voicemail)

    assert (result["transcriptState"], result["transcript"]) == ("unavailable", None)
    assert gateways.transcription.transcribe_audio.call_count == expected_request_count
    assert fetch_tone_frequency(client, result["audioUrl"]) == 440


def test_transcript_is_unavailable_without_gateway(app, client, voicemail, gateways):
    app.extensions["gateways"] = replace(gateways, transcription=None)

    assert transcribe(client, voicemail)["transcriptState"] == "unavailable"


def test_repeated_transcode_adds_one_file_and_keeps_old_url(client, voicemail):
    old_url, paths = list_voicemails(client)[0]["audioUrl"], list_media_paths()

    for _ in range(2):
        run_isolated(tasks.transcode_voicemail.delay, str(voicemail.id))

    assert [path.suffix for path in list_media_paths() - paths] == [".mp3"]
    assert fetch_tone_frequency(client, old_url) == 440


def test_lost_jobs_are_enqueued_again(client, voicemail, gateways):
    gateways.transcription.transcribe_audio = Mock(return_value="Hello.")
    voicemail.received_at -= tasks.LOST_JOB_AGE

    run_isolated(tasks.resume_lost_processing.delay)

    assert list_voicemails(client)[0]["transcript"] == "Hello."


def purge_after(clock, days):
    clock.advance_time(timedelta(days=days))
    run_isolated(tasks.purge_trash.delay)
    clock.advance_time(-timedelta(days=days))


def test_trash_is_purged_with_its_files_30_days_after_deletion(client, user, clock, monkeypatch):
    monkeypatch.setattr(tasks, "PURGE_BATCH_SIZE", 1)
    paths = list_media_paths()
    for _ in range(2):
        voicemail = create_voicemail(
            user, received_at=clock.get_current_time() - timedelta(days=90)
        )
        run_isolated(tasks.transcode_voicemail.delay, str(voicemail.id))
        client.delete(f"/voicemail/{voicemail.id}")

    purge_after(clock, days=29)
    assert len(list_voicemails(client, "trash")) == 2

    purge_after(clock, days=30)
    assert (list_voicemails(client, "trash"), list_media_paths()) == ([], paths)


def test_restored_message_is_never_purged(client, voicemail, clock):
    client.delete(f"/voicemail/{voicemail.id}")
    client.post(f"/voicemail/{voicemail.id}/restore")

    purge_after(clock, days=400)

    assert len(list_voicemails(client)) == 1
