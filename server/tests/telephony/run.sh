#!/bin/sh
# Runs the audio tests in two processes. They bind the same ports, so each one is isolated.
exec tests/telephony/isolate.sh pytest tests/telephony --dist loadfile --no-loadscope-reorder \
  --tx '2*popen//python=tests/telephony/isolate.sh python' "$@"
