#!/bin/sh
# Renders the prompts and tones into files/. Needs flite and sox.
set -eu
cd "$(dirname "$0")/files"

render_prompt() {
  flite -voice slt --setf duration_stretch=1.08 -t "$2" -o speech.wav
  sox -R speech.wav -r 8000 -b 16 "$1.wav" gain -6 highpass 150 pad 0.3 0.3 gain -n -4
  rm speech.wav
}

render_tone() {
  name=$1
  shift
  sox -R -n -r 8000 -c 1 -b 16 "$name.wav" "$@"
}

render_prompt extension-not-found "Extension not found."
render_prompt unknown-star-code "That star code is not recognized."
render_prompt call-not-allowed "Sorry, calls to that number are not allowed."
render_prompt no-active-call "You have no active call to move."
render_prompt voicemail-greeting "The person you are calling is not available. Please leave a message after the tone."
render_prompt company-greeting "Thank you for calling. If you know the extension, enter it now, or stay on the line."
render_prompt forwarding-on "Call forwarding is on."
render_prompt forwarding-off "Call forwarding is off."
render_prompt do-not-disturb-on "Do not disturb is on."
render_prompt do-not-disturb-off "Do not disturb is off."
render_tone beep synth 0.4 sine 1000 fade 0.01 0.4 0.01 gain -12 pad 0.1 0.05
render_tone ringback synth 2 sine 440 synth 2 sine mix 480 fade 0.01 2 0.01 gain -14 pad 0 4
render_tone busy synth 0.5 sine 480 synth 0.5 sine mix 620 fade 0.01 0.5 0.01 gain -14 pad 0 0.5 repeat 2
