#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback.
# With KEEP_POSTGRES set to a folder, its data stays there for the next run.
set -euo pipefail

programs=$(compgen -G '/usr/lib/postgresql/*/bin' | sort -V | tail -n 1)
folder=${KEEP_POSTGRES:-$(mktemp -d)}
mkdir -p "$folder"
port=$(node -e "const s = require('net').createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as_owner() (
  cd "$folder"
  if [ "$(id -u)" = 0 ]; then runuser -u postgres -- "$@"; else "$@"; fi
)
if [ "$(id -u)" = 0 ]; then chown postgres "$folder"; fi

trap 'as_owner "$programs/pg_ctl" -D data -m immediate stop >/dev/null; [ -n "${KEEP_POSTGRES:-}" ] || rm -rf "$folder"' EXIT
# A Spanish collation, as a real install may have, catches queries that assume byte order.
[ -d "$folder/data" ] || as_owner "$programs/initdb" -D data -U postgres -A trust --locale=C.UTF-8 --locale-provider=icu --icu-locale=es >/dev/null
as_owner "$programs/pg_ctl" -D data -l log -o "-p $port -k $folder -c listen_addresses=127.0.0.1 -c max_connections=200" start >/dev/null

# The fault drill crashes and restarts the server with this command.
restart="cd $folder && $programs/pg_ctl -D data -l log -m immediate restart"
if [ "$(id -u)" = 0 ]; then restart="runuser -u postgres -- sh -c '$restart'"; fi

TEST_POSTGRES_RESTART="$restart" TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
