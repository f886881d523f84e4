#!/usr/bin/env bash
# Runs the steps of a release build that need no platform SDK. Usage: check-native.sh OUTPUT_DIRECTORY
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=$1
mkdir -p "$output_directory"
hermes_host=$([ "$(uname)" = Darwin ] && echo osx || echo linux64)

for platform in ios android; do
  bundle="$output_directory/$platform.jsbundle"
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" --assets-dest "$output_directory"
  node scripts/checkBundleSources.mjs "$bundle.map"
  "node_modules/hermes-compiler/hermesc/$hermes_host-bin/hermesc" -w -emit-binary -out "$bundle.hbc" "$bundle"
done

npx react-native config >"$output_directory/autolinking.json"
node node_modules/react-native/scripts/generate-codegen-artifacts.js --path . --targetPlatform all \
  --outputPath "$output_directory/codegen" >"$output_directory/codegen.log" ||
  { cat "$output_directory/codegen.log"; exit 1; }
