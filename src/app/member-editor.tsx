export { MemberEditorScreen as default } from '@/features/household/MemberEditorScreen';
