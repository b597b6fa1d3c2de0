export { TargetScreen as default } from '@/features/settings/DayCountScreens';
