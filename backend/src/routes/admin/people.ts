import type { Routes } from '../routes';

export const peopleRoutes: Routes = () => {};
