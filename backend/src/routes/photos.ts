import type { Routes } from './routes';

export const photoRoutes: Routes = () => {};
