from deskline.provisioning.commands import companies, desk_phones, numbers, queues, system, users

groups = [
    companies.group,
    users.group,
    numbers.group,
    queues.group,
    desk_phones.group,
    system.group,
]
