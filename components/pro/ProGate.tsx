import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useProStatus } from '@/hooks/pro/useProStatus';

import { OffersScreen } from './OffersScreen';

/** Shows `children` under `title` to a subscriber, and the offers to everyone else. */
export function ProGate({ title, children }: { title: string; children: ReactNode }) {
  const { state } = useProStatus();
  if (state === 'none' || state === 'expired') return <OffersScreen />;
  return <Screen title={title}>{state === 'loading' ? <Skeleton /> : children}</Screen>;
}
