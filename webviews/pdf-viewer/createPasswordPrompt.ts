import { PasswordResponses } from 'pdfjs-dist/legacy/build/pdf.mjs';

type TryPassword = (password: string) => void;

/** pdf.js encodes a password as UTF-8 only for encryption revision 6, but revision 5 needs it too. */
function getFallbackPassword(password: string): string | null {
  const utf8Password = String.fromCharCode(...new TextEncoder().encode(password));
  return utf8Password === password ? null : utf8Password;
}

export function createPasswordPrompt(requestPassword: (isRetry: boolean) => void) {
  let tryPassword: TryPassword | undefined;
  let fallbackPassword: string | null = null;

  return {
    /** The `onPassword` callback of a pdf.js loading task. */
    onPassword: (callback: TryPassword, reason: number) => {
      tryPassword = callback;
      if (fallbackPassword === null)
        requestPassword(reason === PasswordResponses.INCORRECT_PASSWORD);
      else tryPassword(fallbackPassword);
      fallbackPassword = null;
    },

    submitPassword(password: string) {
      fallbackPassword = getFallbackPassword(password);
      tryPassword?.(password);
    },
  };
}
