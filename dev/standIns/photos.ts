export { devicePhotos as browserPhotos } from '@/device/photos';
