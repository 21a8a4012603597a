@font-face { font-family: Atkinson; src: url('/dev/fonts/400Regular.ttf'); }
@font-face { font-family: Atkinson; font-weight: 600 700; src: url('/dev/fonts/700Bold.ttf'); }

:root {
  color-scheme: light dark;
  --background: light-dark(#f1f2f7, #111318);
  --surface: light-dark(#fff, #1a1d24);
  --control: light-dark(#edeff4, #262a34);
  --border: light-dark(#dadde6, #2b303d);
  --text: light-dark(#1f2129, #e0e0e6);
  --muted: light-dark(#5b5d65, #a6a6ad);
  --accent: #968ff8;
  --accent-soft: light-dark(#e4e5ff, #242439);
  --accent-text: light-dark(#5246a7, #c3c1ff);
  --success: #4ade80;
  --danger: #f87171;
  --on-solid: #0c0a20;
}

* { box-sizing: border-box; margin: 0; }
body { max-width: 1280px; margin: auto; padding: 24px 16px; background: var(--background); color: var(--text); font: 15px/1.4 Atkinson, system-ui, sans-serif; }
main { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(380px, 100%), 1fr)); align-items: start; gap: 20px; margin-top: 20px; }
h1 { font-size: 28px; }
h2 { margin: 0 4px 8px; color: var(--muted); font-size: 13px; letter-spacing: 0.04em; text-transform: uppercase; }
small, label { display: block; color: var(--muted); font-size: 13px; }
pre { margin-top: 8px; font: inherit; white-space: pre-wrap; }
img { width: 56px; height: 56px; border-radius: 12px; object-fit: cover; }
summary { cursor: pointer; }

input, select, textarea { display: block; width: 100%; min-height: 44px; margin-top: 4px; padding: 8px 12px; border: 1px solid var(--border); border-radius: 12px; background: var(--background); color: var(--text); font: inherit; font-size: 15px; }
:focus-visible { outline: 2px solid var(--accent); }

button { min-height: 44px; padding: 0 16px; border: 0; border-radius: 22px; background: var(--accent); color: var(--on-solid); font: inherit; font-weight: 600; cursor: pointer; }
button:active { scale: 0.96; }
button.neutral { background: var(--control); color: var(--text); }
button.success { background: var(--success); }
button.danger { background: var(--danger); }

.card { padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); overflow-wrap: anywhere; }
.card, .stack { display: grid; gap: 12px; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; }
.row:has(> label) { align-items: end; }
.grow { flex: 1 1 140px; }
.muted { color: var(--muted); }
.item + .item { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--border); }
.chip { padding: 2px 10px; border-radius: 12px; background: var(--accent-soft); color: var(--accent-text); font-size: 13px; font-weight: 600; }

#error { position: fixed; bottom: 16px; left: 50%; padding: 12px 16px; border-radius: 12px; background: var(--danger); color: var(--on-solid); translate: -50%; }
