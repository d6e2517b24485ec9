import type { Connection } from '@/db/database';
import { type Moment, toMoment } from '@/domain/wallClock';
import type { Services } from '@/services/services';

export type DoseServices = Pick<Services, 'clock' | 'createId' | 'database'>;

/** One database access, with the time at which it began. */
export interface DoseContext {
  connection: Connection;
  now: Moment;
  createId(): string;
}

type Operation<Result> = (context: DoseContext) => Promise<Result>;

function bindContext<Result>({ clock, createId }: DoseServices, operation: Operation<Result>) {
  return (connection: Connection) =>
    operation({ connection, createId, now: toMoment(clock.getNow(), clock.getTimeZone()) });
}

export function readDoses<Result>(services: DoseServices, operation: Operation<Result>) {
  return services.database.read(bindContext(services, operation));
}

export function writeDoses<Result>(services: DoseServices, operation: Operation<Result>) {
  return services.database.write(bindContext(services, operation));
}
