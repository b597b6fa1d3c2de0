export { BoxEditorScreen as default } from '@/features/boxes/BoxEditorScreen';
