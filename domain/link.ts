import * as z from 'zod';

import { limits } from './limits';
import { failWith } from './validation';

const WEB_SCHEME_PATTERN = /^https?:/i;
const CONTACT_SCHEME_PATTERN = /^(mailto|tel):/i;
const CONTACT_LINK_PATTERN = /^(mailto:[^\s@]+@\S+\.\S+|tel:\+?[\d ()-]{3,})$/i;
/** A scheme, as opposed to a host that is followed by a port number. */
const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:(?!\d+(\/|$))/i;
const EMAIL_ADDRESS_PATTERN = /^[^\s@/:]+@[^\s@/:]+\.[^\s@/:]+$/;
const PHONE_NUMBER_PATTERN = /^\+?\d[\d -]{6,}\d$/;
const CREDENTIALS_PATTERN = /^https?:[/\\]*[^/?#]*@/i;
/** Expo's `URL` does not convert a host to Punycode, so a label can be outside ASCII. */
const PUBLIC_HOST_PATTERN = /^([\w\u00a1-\uffff-]+\.)+[a-z\u00a1-\uffff][\w\u00a1-\uffff-]+$/;

function addMissingScheme(link: string): string {
  if (SCHEME_PATTERN.test(link)) return link;
  if (PHONE_NUMBER_PATTERN.test(link)) return `tel:${link.replaceAll(' ', '-')}`;
  return EMAIL_ADDRESS_PATTERN.test(link) ? `mailto:${link}` : `https://${link}`;
}

/** Omits a leading `www.`, so that a half-typed `www.youtube` has no top-level domain. */
function getSiteHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

function isPublicWebUrl(link: string): boolean {
  // Credentials can disguise the host, as in https://bank.example@attacker.example.
  return PUBLIC_HOST_PATTERN.test(getSiteHost(link)) && !CREDENTIALS_PATTERN.test(link);
}

/** Converts a link as typed or pasted to the URL that the public page uses. */
export const linkUrlSchema = z
  .string()
  .trim()
  .min(1, failWith('link-required'))
  .overwrite(addMissingScheme)
  .refine(
    (link) => WEB_SCHEME_PATTERN.test(link) || CONTACT_SCHEME_PATTERN.test(link),
    failWith('link-scheme'),
  )
  .refine((link) => URL.canParse(link), failWith('link-invalid'))
  .refine(
    (link) =>
      WEB_SCHEME_PATTERN.test(link) ? isPublicWebUrl(link) : CONTACT_LINK_PATTERN.test(link),
    failWith('link-invalid'),
  )
  // Text that was pasted along with an address would become part of its path.
  .refine((link) => !WEB_SCHEME_PATTERN.test(link) || !/\s/.test(link), failWith('link-spaces'))
  .transform((link) => (WEB_SCHEME_PATTERN.test(link) ? new URL(link).href : link))
  // The encoded length is at least the length in UTF-8, which bounds a published page's size.
  .refine((link) => new URL(link).href.length <= limits.maxLinkLength, failWith('link-too-long'));

/** Returns `label`, or for an empty label the host or address of the normalized `url`. */
export function getLinkLabel(label: string, url: string): string {
  const fallbackLabel = getSiteHost(url) || new URL(url).pathname;
  return label.trim() || fallbackLabel.slice(0, limits.maxTitleLength);
}

/** Whether the host of the normalized `url` is `domain` or one of its subdomains. */
export function isOnDomain(url: string, domain: string): boolean {
  return `.${new URL(url).hostname}`.endsWith(`.${domain}`);
}
