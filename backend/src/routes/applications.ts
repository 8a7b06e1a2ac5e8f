import type { Routes } from './routes';

export const applicationRoutes: Routes = () => {};
