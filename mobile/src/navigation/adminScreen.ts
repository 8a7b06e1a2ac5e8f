import { createElement, use, type ComponentType } from 'react';
import type * as screens from '@/screens/admin';

type AdminScreens = typeof screens;

let loading: Promise<AdminScreens> | undefined;
/** One promise for all screens: `lazy` would make each wait its turn behind a spinner, even once loaded. */
const load = () => (loading ??= Promise.resolve(import('@/screens/admin')));

/** Members never run the admin's code, so it is loaded at first use, as one file. */
export function adminScreen<Name extends keyof AdminScreens>(name: Name): () => AdminScreens[Name] {
  function AdminScreen(props: object) {
    return createElement(use(load())[name] as ComponentType, props);
  }
  return () => AdminScreen as unknown as AdminScreens[Name];
}
