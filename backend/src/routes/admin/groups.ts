import type { Routes } from '../routes';

export const groupRoutes: Routes = () => {};
