interface SupportForm {
  subject: string;
  text: string;
  isPro: boolean;
  build: string;
}

interface SupportMessage {
  subject: string;
  body: string;
}

/** The tags are the same in every language, so that the support mailbox can sort by them. */
export function supportMessage({ subject, text, isPro, build }: SupportForm): SupportMessage {
  const tag = isPro ? '[Quirelock PRO, priority]' : '[Quirelock]';
  return { subject: `${tag} ${subject}`.trim(), body: `${text.trim()}\n\n${tag} ${build}` };
}

export function mailtoUrl(address: string, { subject, body }: SupportMessage): string {
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
