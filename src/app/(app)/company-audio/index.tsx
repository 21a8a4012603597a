export { CompanyAudioScreen as default } from '@/company-audio/CompanyAudioScreen';
