#!/bin/sh
# Runs a command in its own network, mount and process namespaces, after checking the
# prerequisites of the audio tests. Every process that the command starts ends with it.
set -eu
export ASTERISK_ROOT="${ASTERISK_ROOT:-/opt/deskline-asterisk}"

fail() {
  echo "$1 See \"Testing with real audio\" in docs/telephony.md." >&2
  exit 1
}

[ "$(id -u)" = 0 ] || fail "The audio tests need root, for chroot and a network namespace."
[ -x "$ASTERISK_ROOT/usr/sbin/asterisk" ] || fail "ASTERISK_ROOT=$ASTERISK_ROOT has no Asterisk."
for program in baresip chromium ip redis-server unshare; do
  command -v "$program" >/dev/null || fail "$program is not on PATH."
done

# With only a loopback device, Chromium reports that it is offline and Asterisk offers no ICE
# candidate. Both ends of the veth pair stay inside the namespace.
exec unshare --net --uts --pid --fork --kill-child --mount-proc sh -ec '
  hostname localhost
  mount -t tmpfs tmpfs "$ASTERISK_ROOT/tmp"
  ip link add name office type veth peer name office-peer
  for device in lo office office-peer; do ip link set dev "$device" up; done
  for host_number in 1 2 3; do ip address add "10.77.0.$host_number/24" dev office; done
  # Rules that simulate packet loss must come before the local routes.
  ip rule add priority 100 lookup local
  ip rule delete priority 0
  DESKLINE_IS_ISOLATED=1 "$@"
' sh "$@"
