import { getAdapters } from '@/device/adapters';
import { requestPermission } from '@/device/usePermission';
import { confirmAction } from '@/ui/dialog';

async function offerSettings(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Allow microphone access',
    message: 'Deskline needs the microphone so that people can hear you on calls.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await getAdapters().openSettings();
}

/** Resolves to whether the microphone may be used, and offers Settings when it may not. */
export async function ensureMicrophone(): Promise<boolean> {
  const { microphone } = getAdapters();
  let status = await microphone.getPermission();
  if (status === 'undetermined') status = await requestPermission('microphone', microphone);
  if (status !== 'granted') void offerSettings();
  return status === 'granted';
}
