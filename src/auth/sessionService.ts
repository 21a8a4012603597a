import { type SessionStatus, useSessionStore } from './sessionStore';

/** A feature's work for the signed-in user. It runs outside React, so also with no screen. */
export interface SessionService {
  /** Runs at sign-in and at a signed-in launch. Returns the function that stops it. */
  start?(): () => void;
  /** Erases the user's data from this phone. Runs at sign-out and at a signed-out launch. */
  clear?(): void | Promise<void>;
}

export function combineCleanups(...cleanups: (() => void)[]): () => void {
  return () => cleanups.forEach((cleanup) => cleanup());
}

function logFailure(error: unknown): void {
  console.error('A session service failed', error);
}

/** Starts, stops and clears `services` as the session changes, once `prerequisite` resolves. */
export function runSessionServices(
  services: SessionService[],
  prerequisite: Promise<void>,
): () => void {
  let stopFunctions: (() => void)[] = [];
  // Transitions are queued, so one user's data is erased before the next user's services start.
  let lastTransition = prerequisite;

  async function updateService(service: SessionService, status: SessionStatus) {
    if (status === 'signedIn' && service.start) stopFunctions.push(service.start());
    if (status === 'signedOut') await service.clear?.();
  }

  function stopServices() {
    stopFunctions.forEach((stop) => stop());
    stopFunctions = [];
  }

  async function applyStatus(status: SessionStatus) {
    stopServices();
    // One service's failure must not prevent the others from starting or clearing.
    await Promise.all(services.map((service) => updateService(service, status).catch(logFailure)));
  }

  const unsubscribe = useSessionStore.subscribe(({ status }, previousState) => {
    if (status === previousState.status) return;
    lastTransition = lastTransition.then(() => applyStatus(status)).catch(logFailure);
  });
  return combineCleanups(unsubscribe, stopServices);
}
