import type { Routes } from '../routes';

export const dashboardRoutes: Routes = () => {};
