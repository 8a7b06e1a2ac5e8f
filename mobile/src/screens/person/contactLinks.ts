/** Keeps what a dialler reads as digits. Anything else in a link could be a pause or a command. */
const dialled = (phone: string) => phone.replace(/(?!^\+)\D/g, '');

export const contactLinks = {
  call: (phone: string): string => `tel:${dialled(phone)}`,
  text: (phone: string): string => `sms:${dialled(phone)}`,
  /** Encoded, so that no address can add a subject or a recipient. */
  email: (email: string): string => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
};
