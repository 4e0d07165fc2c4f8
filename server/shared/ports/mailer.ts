export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments: { fileName: string; mediaType: string; base64: string }[];
}

export interface Mailer {
  /** `rejected` is for good. A failure that may pass is thrown, in words that name no recipient. */
  send(mail: Mail): Promise<'sent' | 'rejected'>;
}
