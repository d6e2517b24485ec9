export { LookupScreen as default } from '@/components/scan/LookupScreen';
