import type { Routes } from './routes';

export const changeRequestRoutes: Routes = () => {};
