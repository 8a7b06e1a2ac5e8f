import type { Routes } from './routes';

export const followRoutes: Routes = () => {};
