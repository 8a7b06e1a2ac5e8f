import {
  churchToday,
  type CalendarDate,
  type LocalCopy,
  type Viewer,
} from '@church-directory/core';
import { useSync } from '@/stores/copy/sync';
import { useNow } from './useNow';

/** Reads the local copy, which every member's screen has. `select` must return something stable. */
export function useCopy<Selected>(select: (copy: LocalCopy) => Selected): Selected {
  return useSync(({ copy }) => {
    if (!copy) throw new Error('This screen was shown without a local copy.');
    return select(copy);
  });
}

export function useViewer(): Viewer {
  return useCopy((copy) => copy.viewer);
}

export function useIsAdmin(): boolean {
  return useSync(({ copy, isRoleInDoubt }) => copy?.viewer.role === 'admin' && !isRoleInDoubt);
}

/** The church's date, wherever the device is. */
export function useToday(): CalendarDate {
  return churchToday(useViewer().church, new Date(useNow()));
}
