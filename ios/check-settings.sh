#!/bin/sh
# A build phase. Stops a build that could not reach its server; Xcode lists each line that starts with "error:".
set -eu
cd "$SRCROOT/.."

refuse() {
  echo "error: $1" >&2
  exit 1
}

# react-native-config would quietly fall back from a missing ENVFILE to .env.
settings="${ENVFILE:-.env}"
[ -f "$settings" ] || refuse "$settings is missing. Copy .env.example to it, set API_URL, and build again."

api_url=$(sed -nE 's/^(export +)?API_URL *=//p' "$settings" | tail -n 1 | tr -d "\"' \r")
[ -n "$api_url" ] || refuse "API_URL is not set in $settings. Fill it in, and build again."

case "$CONFIGURATION:$api_url" in
  Debug:* | *:https://*) ;;
  *) refuse "API_URL must start with https:// in a release: $api_url" ;;
esac
