#!/usr/bin/env bash
# Runs `npm run test:s3` against a temporary SeaweedFS on loopback. Needs `weed` on PATH.
set -euo pipefail

export S3_ENDPOINT=http://127.0.0.1:8333 S3_ACCESS_KEY_ID=pinfolk S3_SECRET_ACCESS_KEY=pinfolk-test
data_directory=$(mktemp -d)

AWS_ACCESS_KEY_ID=$S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$S3_SECRET_ACCESS_KEY \
    weed -logtostderr server -dir="$data_directory" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
    -master.telemetry=false -master.peers=none -master.volumeSizeLimitMB=256 \
    -volume.port=9340 -volume.max=32 -volume.preStopSeconds=0 \
    -filer.localSocket="$data_directory/filer.sock" \
    -s3 -s3.port=8333 -s3.port.iceberg=0 -s3.localSocket="$data_directory/s3.sock" \
    >"$data_directory/log" 2>&1 &
store_pid=$!
trap 'kill "$store_pid" && wait "$store_pid" || true; rm -rf "$data_directory"' EXIT

if ! curl --silent --fail --noproxy '*' --retry 60 --retry-delay 1 --retry-all-errors "$S3_ENDPOINT/healthz"; then
    cat "$data_directory/log"
    exit 1
fi
npm run test:s3
