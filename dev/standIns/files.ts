export { deviceFiles as browserFiles } from '@/device/files';
