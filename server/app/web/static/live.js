// Replaces <main> whenever the account's cursor differs from the one the page was rendered at.

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const ACCESS_ENDED_CLOSE_CODES = [4401, 4403];

const statusElement = document.getElementById('live-status');
let retryDelayMs = FIRST_RETRY_DELAY_MS;
let pendingRefresh = Promise.resolve();
let isSigningOut = false;

function showStatus(isLive) {
  const text = isLive ? 'Updates when your phone syncs' : 'Reconnecting. This page may be behind.';
  if (statusElement.textContent !== text) statusElement.textContent = text;
  statusElement.classList.toggle('is-live', isLive);
}

/** Fetches this page again. Reloads instead when the session or the add-on has ended. */
async function refreshPage() {
  const response = await fetch(location.href, { headers: { Accept: 'text/html' } });
  if (response.redirected || response.status === 403) {
    // A reload would cancel the navigation that Sign out has started.
    if (!isSigningOut) location.reload();
    return;
  }
  if (!response.ok) throw new Error(`Refresh failed with status ${response.status}`);

  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const focusedId = document.activeElement?.id;
  const isMonthPickerOpen = document.getElementById('month-picker')?.open ?? false;
  document.title = page.title;
  document.querySelector('main').replaceWith(page.querySelector('main'));
  document.getElementById('month-picker')?.toggleAttribute('open', isMonthPickerOpen);
  if (focusedId) document.getElementById(focusedId)?.focus({ preventScroll: true });
}

function connectSocket() {
  const socket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/sync/live`);
  let latestCursor;

  async function refreshIfStale() {
    if (String(latestCursor) !== document.querySelector('main').dataset.cursor) await refreshPage();
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    showStatus(socket.readyState === WebSocket.OPEN);
  }

  socket.addEventListener('message', (event) => {
    latestCursor = JSON.parse(event.data).cursor;
    // Refreshes run one at a time. After a failure, the next connection resends the cursor.
    pendingRefresh = pendingRefresh.then(refreshIfStale).catch(() => socket.close());
  });

  socket.addEventListener('close', (event) => {
    showStatus(false);
    if (ACCESS_ENDED_CLOSE_CODES.includes(event.code)) {
      pendingRefresh = pendingRefresh.then(refreshPage).catch(console.warn);
    }
    setTimeout(connectSocket, retryDelayMs * (0.5 + Math.random() / 2));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  });
}

document.querySelector('form.account').addEventListener('submit', () => {
  isSigningOut = true;
});
connectSocket();
