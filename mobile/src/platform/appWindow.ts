// A phone has one window, with no document around it.
export const announceAccountChange: () => void = () => {};
export const setDocumentLanguage: (language: string) => void = () => {};
export const askBeforeClosing: () => () => void = () => () => {};
export const isInIosBrowser: boolean = false;
