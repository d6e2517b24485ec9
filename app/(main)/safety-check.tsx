export { SafetyCheckScreen as default } from '@/components/findings/SafetyCheckScreen';
