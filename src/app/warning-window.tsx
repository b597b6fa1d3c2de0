export { WarningWindowScreen as default } from '@/features/settings/DayCountScreens';
