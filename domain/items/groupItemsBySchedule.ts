import type { CourseProgress } from '@/domain/doses/course';

interface GroupedItem {
  isAsNeeded: boolean;
  course: Pick<CourseProgress, 'isFinished'> | null;
}

export function groupItemsBySchedule<Entry extends GroupedItem>(items: Entry[]) {
  const current = items.filter(({ course }) => !course?.isFinished);
  return {
    scheduled: current.filter(({ isAsNeeded }) => !isAsNeeded),
    asNeeded: current.filter(({ isAsNeeded }) => isAsNeeded),
    finished: items.filter(({ course }) => course?.isFinished),
  };
}
