export { NewGreetingScreen as default } from '@/greetings/NewGreetingScreen';
