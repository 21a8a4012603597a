export { RecordCompanyGreetingScreen as default } from '@/company-audio/RecordCompanyGreetingScreen';
