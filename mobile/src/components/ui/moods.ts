/** The colours and icon that badges, banners and toasts share. */
export const moods = {
  info: { ground: 'paleTeal', tone: 'deepTeal', icon: 'info' },
  warning: { ground: 'paleAmber', tone: 'onAmber', icon: 'alert-triangle' },
  danger: { ground: 'paleDanger', tone: 'danger', icon: 'alert-circle' },
  success: { ground: 'paleSuccess', tone: 'success', icon: 'check-circle' },
} as const;

export type Mood = keyof typeof moods;
