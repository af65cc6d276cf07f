/** Plain text. It must hold no health data, and no name of a patient, provider or practice. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when a retry could succeed. */
  sendMail(mail: Mail): Promise<void>;
}
