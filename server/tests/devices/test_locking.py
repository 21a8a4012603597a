from sqlalchemy import select

from deskline.core.database import db
from deskline.core.transactions import commit_transaction
from deskline.devices.models import Device
from deskline.devices.service import revoke_device
from deskline.gateways.push import Platform
from tests.factories import create_company, create_device, create_user


def test_revocation_does_not_block_rows_that_refer_to_the_device(app):
    device = create_device(create_user(create_company()), platform=Platform.IOS, push_token="token")
    commit_transaction()

    revoke_device(device)

    # This is the lock that a foreign key check takes.
    statement = select(Device.id).with_for_update(read=True, key_share=True, nowait=True)
    with db.engine.connect() as other_connection:
        assert other_connection.scalar(statement) == device.id
