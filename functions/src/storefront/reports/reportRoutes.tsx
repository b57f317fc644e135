/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { limits } from '@/domain/limits';
import { webReportInputSchema } from '@/domain/report';

import { createWebReport, findReportedContent, reportValuesSchema } from './reportForm';
import { ReportPage } from './ReportPage';
import { SentPage } from '../components/SentPage';
import { consumeRateLimit } from '../consumeRateLimit';
import { createStorefrontUrls } from '../createStorefrontUrls';
import { getClientAddress } from '../getClientAddress';
import { getFieldErrors } from '../getFieldErrors';
import { protectLongForm } from '../middleware';
import { refuseText } from '../notices/refuseText';
import { type StorefrontEnv, useStorefront } from '../StorefrontEnv';

function ReportSentPage() {
  const { text, urls } = useStorefront();
  return (
    <SentPage title={text.report.sentTitle} body={text.report.sentBody}>
      <a class="button secondary" href={urls.homeUrl}>
        {text.actions.goHome}
      </a>
    </SentPage>
  );
}

/** Needs no session: anyone who can see a page can report it. */
export const reportRoutes = new Hono<StorefrontEnv>()
  .get('/report-sent', (c) => c.render(<ReportSentPage />))
  .get('/report/:handle/:productId?', async (c) => {
    const content = await findReportedContent(c.var.catalog, c.req.param());
    if (!content) return c.notFound();
    return c.render(<ReportPage {...content} values={reportValuesSchema.parse({})} />);
  })
  .post('/report/:handle/:productId?', protectLongForm, async (c) => {
    const { server, catalog } = c.var;
    const values = reportValuesSchema.parse(await c.req.parseBody());
    const content = await findReportedContent(catalog, c.req.param());
    if (!content) return refuseText(c, 'not-found', values.details);

    const result = webReportInputSchema.safeParse(values);
    if (!result.success) {
      const errors = getFieldErrors(result.error, reportValuesSchema.keyof().options);
      c.status(422);
      return c.render(<ReportPage {...content} values={values} errors={errors} />);
    }
    const rateLimitKey = `web-report:${getClientAddress(c)}`;
    if (!(await consumeRateLimit(server, rateLimitKey, limits.maxReportsPerMinute))) {
      c.status(429);
      return c.render(<ReportPage {...content} values={values} failure="rate-limited" />);
    }
    await createWebReport(server, content, result.data);
    return c.redirect(createStorefrontUrls(server.storefront.baseUrl).reportSentUrl, 303);
  });
