import type { Routes } from '../routes';

export const churchRoutes: Routes = () => {};
