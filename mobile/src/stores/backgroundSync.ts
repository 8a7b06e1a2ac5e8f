export function defineBackgroundSync(): void {}
