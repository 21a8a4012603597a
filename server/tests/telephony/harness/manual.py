"""Reads the operator's commands from docs/, so that the tests run what the manual says."""

import re
from pathlib import Path

DOCS_DIRECTORY = Path(__file__).parents[4] / "docs"


def read_section(page, heading):
    text = (DOCS_DIRECTORY / page).read_text()
    return text.split(f"\n## {heading}\n")[1].split("\n## ")[0]


def list_shell_blocks(page, heading):
    """Return the section's `sh` blocks, each as a list of commands."""
    blocks = re.findall(r"```sh\n(.*?)```", read_section(page, heading), re.DOTALL)
    return [re.sub(r"\\\n *", "", block).splitlines() for block in blocks]


def get_service_commands():
    section = read_section("deployment.md", "Services")
    return dict(re.findall(r"^\| `([\w-]+)` +\| `(.+?)`", section, re.MULTILINE))
