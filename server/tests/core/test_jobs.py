import pytest

from deskline.mail.tasks import deliver_email
from deskline.push.tasks import deliver_push
from deskline.sms.tasks import submit_next_sms
from deskline.voicemail.tasks import transcode_voicemail, transcribe_voicemail


@pytest.mark.parametrize(
    ("task", "expected_queue"),
    [
        (deliver_email, "default"),
        (deliver_push, "default"),
        (submit_next_sms, "default"),
        (transcode_voicemail, "slow"),
        (transcribe_voicemail, "slow"),
    ],
    ids=["mail", "push", "sms", "transcoding", "transcription"],
)
def test_slow_jobs_have_their_own_queue(app, task, expected_queue):
    route = app.extensions["celery"].amqp.router.route({}, task.name)

    assert route["queue"].name == expected_queue
