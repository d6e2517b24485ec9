export { AuraScreen as default } from '@/components/aura/AuraScreen';
