export { NewItemScreen as default } from '@/components/editor/NewItemScreen';
