#!/bin/bash
# Xcode build phase: writes catalog.db into the app bundle. For a release it first checks the settings.
set -e

# Sets NODE_BINARY from .xcode.env and .xcode.env.local.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

# react-native-config prefers this file to ENVFILE, so the check must too.
if [ -f /tmp/envfile ]; then
  ENVFILE="$(cat /tmp/envfile)"
  export ENVFILE
fi

arguments=(--platform ios --out "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH")
if [[ "$CONFIGURATION" != *Debug* ]]; then
  arguments+=(--release)
fi

cd "$SRCROOT/.."
"$NODE_BINARY" scripts/buildNativeAssets.js "${arguments[@]}"
