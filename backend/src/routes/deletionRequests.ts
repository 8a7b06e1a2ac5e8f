import type { Routes } from './routes';

export const deletionRequestRoutes: Routes = () => {};
