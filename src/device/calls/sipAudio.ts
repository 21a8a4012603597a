import { UA, WebSocketInterface } from 'jssip';
import type { IceCandidateEvent } from 'jssip/lib/RTCSession';

import type { CallAudioAdapter, CallAudioListener, CallAudioSession, CallJoin } from './types';

// An unreachable STUN or TURN server must not use up the server's 10 s join deadline.
const ICE_GATHERING_TIMEOUT_MS = 1500;

/** What differs between WebRTC implementations. JsSIP reads the rest from the globals. */
export interface WebRtcPlatform {
  openMicrophone(): Promise<MediaStream>;
  closeMicrophone(stream: MediaStream): void;
  playTrack(track: MediaStreamTrack): void;
}

function toIceServer({ urls, username, credential }: CallJoin['iceServers'][number]): RTCIceServer {
  return username && credential ? { urls, username, credential } : { urls };
}

class SipAudioSession implements CallAudioSession {
  private userAgent: UA | null = null;
  private microphone: MediaStream | null = null;
  private gatheringTimer: ReturnType<typeof setTimeout> | undefined;
  private isMuted = false;
  private isClosed = false;

  constructor(
    private readonly platform: WebRtcPlatform,
    private readonly join: CallJoin,
    private readonly listener: CallAudioListener,
  ) {
    this.start().catch(this.reportLost);
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    for (const track of this.microphone?.getAudioTracks() ?? []) track.enabled = !isMuted;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.gatheringTimer);
    this.userAgent?.stop();
    if (this.microphone) this.platform.closeMicrophone(this.microphone);
    this.microphone = null;
  }

  private async start(): Promise<void> {
    const [userAgent] = await Promise.all([this.connectUserAgent(), this.openMicrophone()]);
    if (this.microphone) this.sendInvite(userAgent, this.microphone);
  }

  private async openMicrophone(): Promise<void> {
    const microphone = await this.platform.openMicrophone();
    if (this.isClosed) return this.platform.closeMicrophone(microphone);
    this.microphone = microphone;
    this.setMuted(this.isMuted);
  }

  private connectUserAgent(): Promise<UA> {
    const userAgent = new UA({
      sockets: [new WebSocketInterface(this.join.websocketUrl)],
      uri: this.join.sipUri,
      authorization_user: this.join.sipUsername,
      password: this.join.sipPassword,
      register: false,
      session_timers: false,
    });
    this.userAgent = userAgent;
    userAgent.on('disconnected', this.reportLost);
    return new Promise((resolve) => {
      userAgent.once('connected', () => resolve(userAgent));
      userAgent.start();
    });
  }

  private sendInvite(userAgent: UA, microphone: MediaStream): void {
    userAgent.call(this.join.uri, {
      mediaStream: microphone,
      pcConfig: { iceServers: this.join.iceServers.map(toIceServer) },
      eventHandlers: {
        peerconnection: ({ peerconnection }) => this.observeConnection(peerconnection),
        icecandidate: this.limitGatheringTime,
        failed: this.reportLost,
        ended: this.reportLost,
      },
    });
  }

  private observeConnection(connection: RTCPeerConnection): void {
    connection.addEventListener('track', ({ track }) => this.platform.playTrack(track));
    connection.addEventListener('connectionstatechange', () => {
      const state = connection.connectionState;
      if (state === 'connected' && !this.isClosed) this.listener.onConnected();
      if (state === 'disconnected' || state === 'failed') this.reportLost();
    });
  }

  private readonly limitGatheringTime = ({ candidate, ready }: IceCandidateEvent): void => {
    const needsNoMoreCandidates =
      this.join.iceServers.length === 0 || candidate.candidate.includes(' typ relay');
    if (needsNoMoreCandidates) ready();
    else this.gatheringTimer ??= setTimeout(ready, ICE_GATHERING_TIMEOUT_MS);
  };

  private readonly reportLost = (): void => {
    if (!this.isClosed) this.listener.onLost();
  };
}

export function createSipAudioAdapter(platform: WebRtcPlatform): CallAudioAdapter {
  return { connect: (join, listener) => new SipAudioSession(platform, join, listener) };
}
