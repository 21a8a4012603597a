import re

import sqlalchemy as sa

from tests.support.audio_files import encode_tone
from tests.telephony.calls.steps import connect_call
from tests.telephony.harness.company import parse_response
from tests.telephony.harness.manual import list_shell_blocks


def run_without_containers(deployment, commands):
    """Run the manual's `docker compose` commands on the deployment's own processes and paths."""
    for command in commands:
        if command == "docker compose up --detach --wait":
            deployment.start()
        elif command != "docker compose up --detach --wait postgres":
            command = re.sub(r"^docker compose (exec|run --rm)( -T)? \w+ ", "", command)
            command = re.sub(r"(--(username|dbname) deskline )+", '-d "$DATABASE_URL" ', command)
            deployment.run_command(command.replace("/var/lib/deskline/media", '"$MEDIA_DIRECTORY"'))


def read_tables(deployment):
    with deployment.database.connect() as connection:
        return {
            name: sorted(connection.scalars(sa.text(f'SELECT t::text FROM "{name}" t')))
            for name in sa.inspect(connection).get_table_names()
        }


def read_media_files(deployment):
    return {path: path.read_bytes() for path in deployment.media_directory.glob("*/*")}


def test_backup_restores_into_an_empty_server(deployment, account, ben, gateway, phones, customer):
    backup_commands, restore_commands = list_shell_blocks("deployment.md", "Backup and restore")
    upload = {"data": {"name": "Holidays"}, "files": {"file": encode_tone(3)}}
    greeting_url = parse_response(ben.http.post("/greetings", **upload))["audioUrl"]
    greeting_audio = ben.http.get(greeting_url).content
    # A periodic job would change rows between the snapshot and the dump.
    deployment.stop()
    expected_tables, expected_files = read_tables(deployment), read_media_files(deployment)

    run_without_containers(deployment, backup_commands)
    deployment.erase()
    gateway.remove_endpoint(account.desk_phone_credentials[0])
    start_index = restore_commands.index("docker compose up --detach --wait")
    run_without_containers(deployment, restore_commands[:start_index])

    assert read_tables(deployment) == expected_tables
    assert read_media_files(deployment) == expected_files

    run_without_containers(deployment, restore_commands[start_index:])

    assert ben.get("/me")["extension"] == "0231"
    assert ben.http.get(greeting_url).content == greeting_audio
    connect_call(phones.start_desk_phone(*account.desk_phone_credentials), customer)
