export { DeviceDateTimePicker as BrowserDateTimePicker } from '@/device/dateTimePicker';
