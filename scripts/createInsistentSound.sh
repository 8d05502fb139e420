#!/bin/sh
# Synthesizes the sound of an insistent notification for both phone projects. Requires SoX.
set -eu
cd "$(dirname "$0")/.."

# Writes `cycle_count` cycles of 4 seconds to standard output: four rising notes, twice, then a rest.
synthesize_cycles() {
  cycle_count=$1
  sox -R -r 22050 -n -p \
    synth 0.9 triangle E5 triangle G#5 triangle B5 triangle E6 fade l 0.005 0.9 0.7 \
    delay 0 0.2 0.4 0.6 remix - repeat 1 pad 0 1 norm -2 repeat $((cycle_count - 1))
}

# iOS plays its default sound in place of one that lasts 30 seconds or more.
synthesize_cycles 7 | sox -R -p -r 16000 -b 16 ios/Doselight/insistent.wav
# Android stops a sound when its notification is answered, so the file's length is the upper limit.
synthesize_cycles 75 | sox -R -p -r 16000 -C 0 android/app/src/main/res/raw/insistent.ogg
