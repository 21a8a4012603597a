const REFRESH_INTERVAL_MS = 1000;
const OFFLINE_MESSAGE = 'The dev server is not running.';

const errorElement = document.getElementById('error');
const renderedHtmlById = new Map();

function showError(message) {
  errorElement.textContent = message;
  errorElement.hidden = !message;
}

/** Replaces each `data-live` element whose server-rendered content has changed. */
async function refreshLiveElements() {
  const response = await fetch('/dev/');
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const { id, innerHTML } of page.querySelectorAll('[data-live]')) {
    const element = document.getElementById(id);
    const isBeingEdited = element.querySelector('input:focus, textarea:focus, select:focus');
    if (isBeingEdited || renderedHtmlById.get(id) === innerHTML) continue;
    renderedHtmlById.set(id, innerHTML);
    element.innerHTML = innerHTML;
  }
  if (errorElement.textContent === OFFLINE_MESSAGE) showError('');
}

/** Sends the form's non-empty fields as JSON, to the `formaction` of its button or its `action`. */
async function submitForm(form, button) {
  const fields = [...new FormData(form, button)].filter(([, value]) => value !== '');
  const response = await fetch(button?.getAttribute('formaction') ?? form.getAttribute('action'), {
    method: form.dataset.method ?? 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(fields)),
  });
  showError(response.ok ? '' : (await response.json()).message);
  document.activeElement.blur();
  await refreshLiveElements();
}

async function pollServer() {
  if (!document.hidden) await refreshLiveElements().catch(() => showError(OFFLINE_MESSAGE));
  setTimeout(pollServer, REFRESH_INTERVAL_MS);
}

document.addEventListener('submit', (event) => {
  event.preventDefault();
  submitForm(event.target, event.submitter).catch(() => showError(OFFLINE_MESSAGE));
});
pollServer();
