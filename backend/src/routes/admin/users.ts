import type { Routes } from '../routes';

export const userRoutes: Routes = () => {};
