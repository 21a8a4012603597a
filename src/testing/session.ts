import { queryClient } from '@/api/queryClient';
import { currentUserQuery, type User } from '@/auth/currentUser';
import { type Session, useSessionStore } from '@/auth/sessionStore';

export const TEST_SESSION: Session = {
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
  deviceId: 'device-1',
};

export const TEST_USER: User = {
  id: 'user-1',
  domain: 'company.test',
  userId: 'maya',
  extension: '201',
  displayName: 'Maya Okafor',
  email: 'maya@company.test',
  role: 'user',
  timeZone: 'America/Los_Angeles',
  mfaEnabled: false,
  businessNumbers: ['+14155550100', '+14155550121'],
  primaryCallerId: '+14155550100',
  numbers: [
    {
      e164: '+14155550100',
      label: 'Main line',
      allowsVoice: true,
      allowsSms: true,
      isPrimary: true,
    },
    {
      e164: '+14155550121',
      label: 'Direct line',
      allowsVoice: true,
      allowsSms: true,
      isPrimary: false,
    },
  ],
  contactCenterEnabled: false,
  hasDeskPhone: true,
  company: {
    name: 'Test Company',
    region: 'US',
    timeZone: 'America/Los_Angeles',
    emergencyNumbers: ['112', '911', '988'],
  },
};

/** Puts a session and its user in place. It starts no session service. */
export function signInTestUser(overrides: Partial<User> = {}): User {
  const user = { ...TEST_USER, ...overrides };
  useSessionStore.setState({ status: 'signedIn', session: TEST_SESSION });
  queryClient.setQueryData(currentUserQuery.queryKey, user);
  return user;
}
