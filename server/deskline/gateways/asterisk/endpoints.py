"""Provisions devices as PJSIP objects through ARI's dynamic configuration."""

from deskline.gateways.asterisk.client import AriClient
from deskline.gateways.telephony import EndpointKind, SipEndpoint

_CONFIG_PATH = "/asterisk/config/dynamic/res_pjsip"

_COMMON_FIELDS = {
    "identify_by": "username",
    "direct_media": "no",
    # A phone's own transfer would bypass toll limits and call records.
    "allow_transfer": "no",
    "allow_subscribe": "no",
    "send_connected_line": "no",
    "rtp_symmetric": "yes",
    "force_rport": "yes",
    "rewrite_contact": "yes",
}
_FIELDS_BY_KIND = {
    EndpointKind.MOBILE: {
        "context": "call-control",
        "webrtc": "yes",
        "allow": "!all,opus,ulaw,alaw",
        "rtp_timeout": "15",
    },
    EndpointKind.DESK: {
        "context": "desk-phones",
        "allow": "!all,g722,ulaw,alaw",
        "rtp_timeout": "60",
        "rtp_timeout_hold": "7200",
    },
}
# The periodic OPTIONS request also keeps the phone's NAT mapping open.
_DESK_AOR_FIELDS = {"max_contacts": "1", "remove_existing": "yes", "qualify_frequency": "25"}


class AsteriskEndpoints:
    _client: AriClient

    def provision_endpoint(self, endpoint: SipEndpoint) -> None:
        fields = {**_COMMON_FIELDS, **_FIELDS_BY_KIND[endpoint.kind], "auth": endpoint.id}
        credentials = {"username": endpoint.id, "password": endpoint.password}
        self._put_config_object("auth", endpoint.id, credentials)
        if endpoint.kind is EndpointKind.DESK:
            self._put_config_object("aor", endpoint.id, _DESK_AOR_FIELDS)
            fields["aors"] = endpoint.id
        if endpoint.emergency_caller_id:
            fields["callerid"] = f"<{endpoint.emergency_caller_id}>"
        self._put_config_object("endpoint", endpoint.id, fields)

    def remove_endpoint(self, endpoint_id: str) -> None:
        for object_type in ("endpoint", "aor", "auth"):
            self._client.send_command("DELETE", f"{_CONFIG_PATH}/{object_type}/{endpoint_id}")

    def is_endpoint_registered(self, endpoint_id: str) -> bool:
        endpoint = self._client.find_object(f"/endpoints/PJSIP/{endpoint_id}")
        return endpoint is not None and endpoint["state"] == "online"

    def _put_config_object(self, object_type: str, object_id: str, fields: dict[str, str]) -> None:
        body = {"fields": [{"attribute": name, "value": value} for name, value in fields.items()]}
        self._client.send_request("PUT", f"{_CONFIG_PATH}/{object_type}/{object_id}", body=body)
