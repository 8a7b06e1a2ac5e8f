import type { Routes } from './routes';

export const deviceRoutes: Routes = () => {};
