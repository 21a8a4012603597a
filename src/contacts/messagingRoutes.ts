import type { Href } from 'expo-router';

export function getChatRoute(userId: string): Href {
  return { pathname: '/threads/new-chat', params: { userId } };
}

export function getTextRoute(e164: string): Href {
  return { pathname: '/threads/new-sms', params: { to: e164 } };
}

export function getMeetRoute(userId: string): Href {
  return { pathname: '/threads/new-meeting', params: { userId } };
}
