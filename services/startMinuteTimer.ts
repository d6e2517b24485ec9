import type { Clock } from '@/device/clock';
import { MINUTE_MS } from '@/domain/wallClock';

/** Calls `onTick` `offsetMs` after the start of each minute. Returns the function that stops it. */
export function startMinuteTimer(
  clock: Clock,
  offsetMs: number,
  onTick: () => unknown,
): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleTick = () => {
    timer = setTimeout(
      () => {
        void onTick();
        scheduleTick();
      },
      MINUTE_MS - ((clock.getNow().getTime() - offsetMs) % MINUTE_MS),
    );
  };
  scheduleTick();
  return () => clearTimeout(timer);
}
