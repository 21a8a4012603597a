from deskline.calls.hooks import hooks
from deskline.contacts.names import find_contact_name

hooks.find_contact_name = find_contact_name
