import re
from pathlib import Path

from deskline.core.jobs import QUEUE_NAMES

COMPOSE_FILE = Path(__file__).parents[3] / "deploy" / "compose.yaml"


def test_every_queue_has_a_worker_of_its_own():
    assert sorted(re.findall(r"--queues (\S+)", COMPOSE_FILE.read_text())) == sorted(QUEUE_NAMES)


def test_no_secret_has_a_default():
    pattern = r"\$\{(\w*(?:SECRET|PASSWORD|KEY)\w*):?-[^}]"

    assert re.findall(pattern, COMPOSE_FILE.read_text()) == []
