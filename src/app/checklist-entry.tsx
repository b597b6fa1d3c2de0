export { ChecklistEntryScreen as default } from '@/features/checklist/ChecklistEntryScreen';
