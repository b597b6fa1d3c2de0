export { HouseholdStepScreen as default } from '@/features/first-run/HouseholdStepScreen';
