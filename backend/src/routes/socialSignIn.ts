import type { Routes } from './routes';

export const socialSignInRoutes: Routes = () => {};
