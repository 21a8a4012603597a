/** The localStorage keys of the fakes. End-to-end tests write them to control the preview. */
export const storageKeys = {
  apiUrl: 'dev.apiUrl',
  session: 'dev.session',
  deviceContacts: 'dev.deviceContacts',
  pushToken: 'dev.pushToken',
  notificationTap: 'dev.notificationTap',
  headsetName: 'dev.headsetName',
  permissionPrefix: 'dev.permission.',
};
