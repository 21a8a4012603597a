import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type AxiosRequestConfig } from 'axios';
import fc from 'fast-check';

import { mockApi } from '@/testing/api';
import { createMessage } from '@/testing/messages';
import { signInTestUser } from '@/testing/session';

import type { Message } from '../types';
import { confirmMessage, enqueueMessage, retryEntry, startOutbox } from './outbox';
import { useOutboxStore } from './outboxStore';

type Outcome = 'success' | 'lostRequest' | 'lostResponse' | 'eventOnly' | 'serverError' | 'refusal';

const STORAGE_KEY = 'deskline.outbox';
const LATENCY_MS = 100;
const THREAD_IDS = ['first', 'second'];

let storedMessages: Message[];
let outcomes: Outcome[];
let stopOutbox: () => void;

/** A server that deduplicates by idempotency key, behind a network that follows `outcomes`. */
async function handleSend({ url, headers, data }: AxiosRequestConfig): Promise<[number, object]> {
  const outcome = outcomes.shift() ?? 'success';
  if (outcome === 'lostRequest') throw new AxiosError();
  if (outcome === 'serverError') return [503, {}];
  if (outcome === 'refusal') return [422, { message: 'Refused' }];
  const clientId = headers?.['Idempotency-Key'];
  let message = storedMessages.find((stored) => stored.clientId === clientId);
  if (!message) {
    const values = { clientId, threadId: url?.split('/')[2], text: JSON.parse(data).text };
    storedMessages.push((message = createMessage(storedMessages.length + 1, values)));
  }
  if (outcome === 'eventOnly') confirmMessage(message);
  await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
  if (outcome !== 'success') throw new AxiosError();
  return [201, message];
}

const getEntries = () => useOutboxStore.getState().entries;
const listTexts = (threadId = 'first') =>
  storedMessages.filter((message) => message.threadId === threadId).map(({ text }) => text);

async function launchApp(): Promise<void> {
  stopOutbox = startOutbox();
  await jest.advanceTimersByTimeAsync(0);
}

/** Discards everything that is not in storage, then launches again. */
async function restartApp(): Promise<void> {
  stopOutbox();
  const storedState = (await AsyncStorage.getItem(STORAGE_KEY)) ?? '';
  useOutboxStore.setState({ entries: [] });
  await AsyncStorage.setItem(STORAGE_KEY, storedState);
  await launchApp();
}

async function resetScenario(nextOutcomes: Outcome[]): Promise<void> {
  stopOutbox?.();
  jest.clearAllTimers();
  storedMessages = [];
  outcomes = [...nextOutcomes];
  useOutboxStore.setState({ entries: [] });
  await launchApp();
}

beforeEach(() => {
  jest.useFakeTimers();
  signInTestUser();
  mockApi.onPost(/messages$/).reply(handleSend);
});

afterEach(() => {
  stopOutbox();
  jest.useRealTimers();
});

test('under any faults, each message arrives once and in order', async () => {
  const steps = fc.constantFrom(...THREAD_IDS, ...THREAD_IDS, 'toggle', 'restart', 'retry', 'wait');
  const faults = fc.constantFrom<Outcome[]>(
    ...(['success', 'lostRequest', 'lostResponse', 'eventOnly', 'serverError'] as const),
  );
  const lists = { maxLength: 30, size: 'max' } as const;

  async function checkScenario(scenario: string[], scenarioOutcomes: Outcome[]) {
    await resetScenario(scenarioOutcomes);
    for (const [index, step] of scenario.entries()) {
      if (THREAD_IDS.includes(step)) enqueueMessage(step, { text: String(index) });
      if (step === 'toggle') onlineManager.setOnline(!onlineManager.isOnline());
      if (step === 'restart') await restartApp();
      if (step === 'retry') retryEntry(getEntries().at(-1)?.id ?? '');
      await jest.advanceTimersByTimeAsync(step === 'wait' ? 5_000 : LATENCY_MS / 3);
    }
    onlineManager.setOnline(true);
    await jest.runAllTimersAsync();

    for (const threadId of THREAD_IDS) {
      const expectedTexts = scenario.flatMap((step, index) =>
        step === threadId ? `${index}` : [],
      );
      expect(listTexts(threadId)).toEqual(expectedTexts);
    }
    expect(getEntries()).toEqual([]);
  }

  const property = fc.asyncProperty(fc.array(steps, lists), fc.array(faults, lists), checkScenario);
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a refused message waits for Retry and does not hold back later ones', async () => {
  await resetScenario(['refusal']);
  enqueueMessage('first', { text: 'refused' });
  enqueueMessage('first', { text: 'later' });
  await jest.runAllTimersAsync();
  expect(getEntries()).toMatchObject([{ text: 'refused', failure: { message: 'Refused' } }]);

  retryEntry(getEntries()[0]?.id ?? '');
  await jest.runAllTimersAsync();

  expect(listTexts()).toEqual(['later', 'refused']);
});

test('an offline message is queued, not failed', async () => {
  await resetScenario([]);
  onlineManager.setOnline(false);

  enqueueMessage('first', { text: 'Hello' });
  await jest.runAllTimersAsync();

  expect(getEntries().map(({ failure }) => failure)).toEqual([undefined]);
  expect(mockApi.history.post).toEqual([]);
});

test('nothing more is sent after the outbox stops', async () => {
  await resetScenario([]);
  enqueueMessage('first', { text: 'in transit' });
  enqueueMessage('first', { text: 'waiting' });

  stopOutbox();
  await jest.runAllTimersAsync();

  expect(listTexts()).toEqual(['in transit']);
});
