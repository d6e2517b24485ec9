export { MainLayout as default } from '@/components/shell/MainLayout';

export const unstable_settings = { anchor: '(tabs)' };
