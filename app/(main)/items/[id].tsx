export { EditItemScreen as default } from '@/components/editor/EditItemScreen';
