export { BoxesScreen as default } from '@/features/boxes/BoxesScreen';
