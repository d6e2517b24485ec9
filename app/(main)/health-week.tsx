export { HealthWeekScreen as default } from '@/components/health/HealthWeekScreen';
