#!/bin/sh
# Makes a chain shaped like the App Store's, which only the tests trust. Apple's library asks for
# one of Apple's extensions on the intermediate and another on the leaf.
set -eu
cd "$(dirname "$0")"

certificate() {
  name=$1
  shift
  openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -noenc -days 36500 \
    -subj "/CN=Test $name" -keyout "$name.key" -out "$name.crt" "$@"
}

certificate root
certificate intermediate -CA root.crt -CAkey root.key \
  -addext 1.2.840.113635.100.6.2.1=ASN1:NULL
certificate leaf -CA intermediate.crt -CAkey intermediate.key \
  -addext 1.2.840.113635.100.6.11.1=ASN1:NULL -addext basicConstraints=CA:FALSE
rm root.key intermediate.key
