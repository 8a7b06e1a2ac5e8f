export function useNoticeDelivery(): void {}
