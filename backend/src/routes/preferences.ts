import type { Routes } from './routes';

export const preferenceRoutes: Routes = () => {};
