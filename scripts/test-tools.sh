#!/usr/bin/env bash
# Makes sure that the tests have Chromium and PostgreSQL. As root on Debian it installs them;
# anywhere else it says what to install.
set -euo pipefail

missing=()
if [ -z "${CHROMIUM_PATH:-}" ] &&
  ! command -v chromium-headless-shell chromium{,-browser} google-chrome{,-stable} >/dev/null; then
  missing+=(chromium)
fi
if ! command -v initdb >/dev/null && ! compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null; then
  missing+=(postgresql)
fi
if [ ${#missing[@]} -eq 0 ]; then
  exit 0
fi

if [ "$(id -u)" -eq 0 ] && command -v apt-get >/dev/null; then
  echo "==> Installing ${missing[*]}"
  apt-get update -qq
  # Roboto is Android's typeface, so text takes the room that it would on a phone.
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends \
    "${missing[@]/chromium/chromium-headless-shell}" fonts-roboto-unhinted
else
  cat >&2 <<TEXT
The tests need: ${missing[*]}
  Debian, Ubuntu:  sudo apt-get install ${missing[*]}
  macOS:           brew install ${missing[*]}
PostgreSQL's initdb must be on PATH. To use a Chrome that you already have, set CHROMIUM_PATH.
TEXT
  exit 1
fi
