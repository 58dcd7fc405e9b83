#!/usr/bin/env bash
# Unpacks LinuxCNC's interpreter from Debian 12 into build/linuxcnc. Installing it would upgrade much of the system.
set -euo pipefail
cd "$(dirname "$0")/.."

if [ ! -x build/linuxcnc/usr/bin/rs274 ]; then
  unpacked=$(mktemp -d)
  chmod 777 "$unpacked"
  apt-get update -qq
  (
    cd "$unpacked"
    apt-get download -qq linuxcnc-uspace libboost-python1.74.0 libpython3.11 libedit2 libtirpc3
    for package in *.deb; do dpkg -x "$package" .; rm "$package"; done
  )
  mkdir -p build
  rm -rf build/linuxcnc
  mv "$unpacked" build/linuxcnc
fi
