#!/bin/sh
# An Xcode build phase: writes the API address into the built Info.plist, and allows plain HTTP
# to the local network in debug builds only.
set -eu

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [ "$CONFIGURATION" = Debug ]; then
  api_url="${WAXFOLIO_API_URL:-http://localhost:8000}"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$plist"
else
  api_url="${WAXFOLIO_API_URL:-}"
  case "$api_url" in
    https://*) ;;
    *)
      echo "error: A release build needs an https:// address in WAXFOLIO_API_URL, got '$api_url'."
      exit 1
      ;;
  esac
fi

plutil -replace WaxfolioApiUrl -string "$api_url" "$plist"
