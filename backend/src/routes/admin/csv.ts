import type { Routes } from '../routes';

export const csvRoutes: Routes = () => {};
