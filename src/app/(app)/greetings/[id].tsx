export { RenameGreetingScreen as default } from '@/greetings/RenameGreetingScreen';
