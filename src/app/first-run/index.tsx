export { WelcomeScreen as default } from '@/features/first-run/WelcomeScreen';
