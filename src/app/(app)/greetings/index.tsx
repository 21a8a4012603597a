export { GreetingsScreen as default } from '@/greetings/GreetingsScreen';
