import type { Routes } from '../routes';

export const announcementRoutes: Routes = () => {};
