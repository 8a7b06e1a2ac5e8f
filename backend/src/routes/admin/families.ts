import type { Routes } from '../routes';

export const familyRoutes: Routes = () => {};
