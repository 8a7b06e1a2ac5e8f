import { lazy, type ComponentType } from 'react';
import type * as screens from '@/screens/admin';

type AdminScreens = typeof screens;

/** Members never run the admin's code, so it is loaded at first use, as one file. */
export function adminScreen<Name extends keyof AdminScreens>(name: Name): () => AdminScreens[Name] {
  const screen = lazy(async () => ({
    default: (await import('@/screens/admin'))[name] as ComponentType,
  }));
  return () => screen as unknown as AdminScreens[Name];
}
