#!/bin/sh
# Xcode runs this as the app's last build phase.
set -e

[ "$CONFIGURATION" = "Release" ] || exit 0

case "$FOREDUE_SERVER_URL" in
  https://*) ;;
  *)
    echo "error: A release needs FOREDUE_SERVER_URL, an https:// address. See docs/phone.md." >&2
    exit 1
    ;;
esac

# Only a debug build may use plain HTTP, to reach Metro and the dev server.
/usr/libexec/PlistBuddy \
  -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
