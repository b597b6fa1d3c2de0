export { LanguageStepScreen as default } from '@/features/first-run/LanguageStepScreen';
