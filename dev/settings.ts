interface LocalParts {
  databaseUrl: string;
  publicUrl: string;
  photoFolder: string;
  smtpUrl: string;
}

/** The server's settings for a run on this computer. */
export function localSettings(parts: LocalParts): Record<string, string> {
  return {
    DATABASE_URL: parts.databaseUrl,
    PORT: new URL(parts.publicUrl).port,
    PUBLIC_URL: parts.publicUrl,
    PHOTO_DIR: parts.photoFolder,
    SMTP_URL: parts.smtpUrl,
    MAIL_FROM: 'Lorg <no-reply@lorg.test>',
    FEEDBACK_TO: 'operator@lorg.test',
    LOGIN_CODE_SECRET: 'a secret for this computer alone',
    TRUST_PROXY: '0',
  };
}
