#!/bin/sh
# Writes the server's two lock files from pyproject.toml. Needs uv.
set -eu
cd apps/server

compile_lock_file() {
  uv pip compile pyproject.toml --quiet --universal --python-version 3.11 --no-annotate \
    --custom-compile-command "npm run lock:server" "$@"
}

compile_lock_file --output-file requirements.lock
compile_lock_file --extra dev --constraint requirements.lock --output-file requirements-dev.lock
