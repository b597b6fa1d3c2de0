export { ItemEditorScreen as default } from '@/features/item-editor/ItemEditorScreen';
