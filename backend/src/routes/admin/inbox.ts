import type { Routes } from '../routes';

export const inboxRoutes: Routes = () => {};
