#!/usr/bin/env bash
# Installs the product in empty folders, from a tarball and from this repository's last commit,
# and does the main job in a browser against each installed `trip-planner` command.
# Name `tarball` or `git` to check only that one.
set -euo pipefail

repository=$(cd "$(dirname "$0")/.." && pwd)
scratch=$(mktemp -d)
trap 'rm -rf "$scratch"' EXIT
cd "$repository"

check() {
  local folder="$scratch/$1" source=$2
  local command="$folder/node_modules/.bin/trip-planner"
  echo "==> Installing from $source (a few minutes)"
  mkdir "$folder"
  echo '{ "allowScripts": { "better-sqlite3": true } }' >"$folder/package.json"
  (cd "$folder" && npm install --no-audit --no-fund --loglevel=error "$source")
  "$command" --help
  TRIP_PLANNER_COMMAND="$command" npx playwright test --grep 'acceptance (3|5|6|12):|main job|app starts'
}

for kind in ${*:-tarball git}; do
  if [ "$kind" = tarball ]; then
    npm pack --silent --pack-destination "$scratch" >/dev/null
    check tarball "$scratch"/*.tgz
  else
    check git "git+file://$repository#$(git rev-parse HEAD)"
  fi
done
