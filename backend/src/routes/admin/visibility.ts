import type { Routes } from '../routes';

export const visibilityRoutes: Routes = () => {};
