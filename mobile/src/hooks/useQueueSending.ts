export function useQueueSending(): void {}
