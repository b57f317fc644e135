import type { Context } from 'hono';
import { useRequestContext } from 'hono/jsx-renderer';

import { languageSchema } from '@/domain/language';

import type { Catalog } from './catalog/createCatalog';
import { createStorefrontUrls } from './createStorefrontUrls';
import type { EventCounter } from './insights/createEventCounter';
import type { ServerContext } from '../context';
import { englishText } from './text/englishText';
import { koreanText } from './text/koreanText';

export interface StorefrontEnv {
  Variables: {
    server: ServerContext;
    catalog: Catalog;
    eventCounter: EventCounter;
    language: string;
    /** Set by a route whose response depends only on the path and the language until this time. */
    reusableUntil?: Date;
  };
}

export type RequestContext = Context<StorefrontEnv>;

const translations = { en: englishText, ko: koreanText };

export function getLanguage(c: RequestContext) {
  return languageSchema.parse(c.var.language);
}

/** What every component needs from the request that it is rendered for. */
export function useStorefront() {
  const c = useRequestContext<StorefrontEnv>();
  const config = c.var.server.storefront;
  const language = getLanguage(c);
  return {
    config,
    baseUrl: config.baseUrl,
    urls: createStorefrontUrls(config.baseUrl),
    language,
    text: translations[language],
  };
}
