import re
from pathlib import Path

from deskline.core.jobs import QUEUE_NAMES

COMPOSE_FILE = Path(__file__).parents[3] / "deploy" / "compose.yaml"


def test_every_queue_has_a_worker_of_its_own():
    queue_names = re.findall(r"production\.jobs (\S+)", COMPOSE_FILE.read_text())

    assert sorted(queue_names) == sorted(QUEUE_NAMES)


def test_no_secret_has_a_default():
    pattern = r"\$\{(\w*(?:SECRET|PASSWORD|KEY)\w*):?-[^}]"

    assert re.findall(pattern, COMPOSE_FILE.read_text()) == []


def test_one_worker_runs_the_scheduler():
    assert COMPOSE_FILE.read_text().count("--with-scheduler") == 1
