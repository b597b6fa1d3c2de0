export { BoxDetailScreen as default } from '@/features/boxes/BoxDetailScreen';
