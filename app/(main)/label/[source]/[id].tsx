export { LabelScreen as default } from '@/components/label/LabelScreen';
