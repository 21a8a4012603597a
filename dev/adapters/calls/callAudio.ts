import axios from 'axios';

import { resolveMediaUrl } from '@/api/mediaUrl';
import { getAdapters } from '@/device/adapters';
import type {
  CallAudioAdapter,
  CallAudioListener,
  CallAudioSession,
  CallJoin,
} from '@/device/calls/types';

import type { PlayLoop } from './loopPlayers';

const POLL_INTERVAL_MS = 400;

interface FakeChannel {
  isConnected: boolean;
  playbackUrl: string | null;
}

/** Joins the fake telephony gateway and plays whichever file it is playing into the channel. */
function connectFakeAudio(
  { token }: CallJoin,
  listener: CallAudioListener,
  playLoop: PlayLoop,
): CallAudioSession {
  const client = axios.create({ baseURL: `${getAdapters().apiUrl}/dev/calls` });
  let playback: { url: string; stop: () => void } | null = null;
  let isClosed = false;

  function setPlayback(url: string | null): void {
    if (url === (playback?.url ?? null)) return;
    playback?.stop();
    playback = url ? { url, stop: playLoop(resolveMediaUrl(url)) } : null;
  }

  async function runChannel(): Promise<void> {
    await client.post('/join', { token });
    let wasConnected = false;
    while (!isClosed) {
      const { data } = await client.get<FakeChannel>('/audio', { params: { token } });
      if (isClosed) return;
      if (data.isConnected && !wasConnected) listener.onConnected();
      if (!data.isConnected && wasConnected) listener.onLost();
      wasConnected = data.isConnected;
      setPlayback(data.playbackUrl);
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  runChannel().catch(() => isClosed || listener.onLost());
  return {
    setMuted: () => undefined,
    close() {
      isClosed = true;
      setPlayback(null);
    },
  };
}

/** Uses `sipAudio` when the server has Asterisk; the fake gateway offers no SIP WebSocket. */
export function createDevCallAudio(
  sipAudio: CallAudioAdapter,
  playLoop: PlayLoop,
): CallAudioAdapter {
  return {
    connect: (join, listener) =>
      join.websocketUrl
        ? sipAudio.connect(join, listener)
        : connectFakeAudio(join, listener, playLoop),
  };
}
