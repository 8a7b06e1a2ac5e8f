import type { Routes } from '../routes';

export const logRoutes: Routes = () => {};
