export { TimeZoneScreen as default } from '@/settings/TimeZoneScreen';
