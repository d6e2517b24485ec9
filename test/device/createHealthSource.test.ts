import { Platform } from 'react-native';

import { createHealthSource } from '@/device/health/createHealthSource';

jest.mock('@/device/health/healthKit', () => ({ healthKit: { name: 'Apple Health' } }));
jest.mock('@/device/health/healthConnect', () => ({ healthConnect: { name: 'Health Connect' } }));

test('each platform gets its own adapter', () => {
  expect(createHealthSource().name).toBe(Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect');
});
