from deskline.provisioning.commands import companies, desk_phones, numbers, system, users

groups = [companies.group, users.group, numbers.group, desk_phones.group, system.group]
