#!/bin/sh
# Build phase: the JavaScript bundle. With a Sentry token, its source map is uploaded too.
set -e
BUNDLE="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  exec /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$BUNDLE"
fi
exec "$BUNDLE"
