import click

from deskline.core.commands import CommandError, CommandGroup, print_table
from deskline.core.database import db
from deskline.provisioning import queues
from deskline.provisioning.companies import lock_company
from deskline.provisioning.inputs import NewQueue, QueueChanges
from deskline.provisioning.users import get_active_user, get_user
from deskline.queues import members, queries
from deskline.queues.models import DEFAULT_MAX_WAIT_SEC, Queue, QueueMember

group = CommandGroup("queue", help="Add queues and assign their agents.")

VOICEMAIL_HELP = "The user ID whose voicemail takes the calls that no agent can."
MAX_WAIT_HELP = "Seconds until a waiting caller goes to voicemail."


@group.command("add")
@click.argument("domain")
@click.argument("extension")
@click.option("--name", required=True, help="Agents see it, such as Support.")
@click.option("--voicemail", required=True, help=VOICEMAIL_HELP)
@click.option("--max-wait", "max_wait_sec", default=DEFAULT_MAX_WAIT_SEC, help=MAX_WAIT_HELP)
def add_queue(domain: str, voicemail: str, **values: object) -> None:
    """Add a queue on EXTENSION."""
    user = get_active_user(domain, voicemail)
    queue = queues.create_queue(user.company, NewQueue.model_validate(values), user)
    click.echo(f"Added {queue.name} on extension {queue.extension}.")
    if not user.company.contact_center_enabled:
        click.echo("Its calls go to voicemail until you run: company update --contact-center")


@group.command("update")
@click.argument("domain")
@click.argument("queue_extension", metavar="EXTENSION")
@click.option("--name")
@click.option("--extension", help="A new extension.")
@click.option("--voicemail", help=VOICEMAIL_HELP)
@click.option("--max-wait", "max_wait_sec", type=int, help=MAX_WAIT_HELP)
def update_queue(
    domain: str, queue_extension: str, voicemail: str | None, **changes: object
) -> None:
    """Change a queue's name, extension, voicemail user or maximum wait."""
    queue = queues.lock_queue(domain, queue_extension)
    user = None if voicemail is None else get_active_user(domain, voicemail)
    queues.update_queue(queue, QueueChanges.model_validate(changes), user)
    click.echo(f"Updated {queue.name}.")


@group.command("remove")
@click.argument("domain")
@click.argument("extension")
def remove_queue(domain: str, extension: str) -> None:
    """Remove a queue that nothing leads to. History stays."""
    queue = queues.lock_queue(domain, extension)
    queues.remove_queue(queue)
    click.echo(f"Removed {queue.name}.")


@group.command("add-agent")
@click.argument("domain")
@click.argument("extension")
@click.argument("user_ids", nargs=-1, required=True)
def add_agents(domain: str, extension: str, user_ids: tuple[str, ...]) -> None:
    """Let users sign in to a queue."""
    queue = queues.lock_queue(domain, extension)
    users = [get_active_user(domain, user_id) for user_id in user_ids]
    for user in users:
        members.add_member(queue, user)
        click.echo(f"Added {user.username} to {queue.name}.")


@group.command("remove-agent")
@click.argument("domain")
@click.argument("extension")
@click.argument("user_id")
def remove_agent(domain: str, extension: str, user_id: str) -> None:
    """Take a user out of a queue. A call in progress continues."""
    queue = queues.lock_queue(domain, extension)
    user = get_user(domain, user_id)
    member = db.session.get(QueueMember, (queue.id, user.id))
    if member is None:
        raise CommandError(f"{user.username} is not an agent of {queue.name}.")
    members.remove_member(member)
    click.echo(f"Removed {user.username} from {queue.name}.")


@group.command("list")
@click.argument("domain")
def list_queues(domain: str) -> None:
    """List a company's queues and their agents."""
    rows = [
        (
            queue.extension,
            queue.name,
            f"{queue.max_wait_sec} s",
            queue.voicemail_user.username,
            describe_agents(queue),
        )
        for queue in queries.list_queues(lock_company(domain).id)
    ]
    print_table(("Extension", "Name", "Max wait", "Voicemail", "Agents"), rows)


def describe_agents(queue: Queue) -> str:
    descriptions = [
        member.agent.user.username + (" (signed in)" if member.is_signed_in else "")
        for member in queries.list_members(queue)
    ]
    return ", ".join(sorted(descriptions))
