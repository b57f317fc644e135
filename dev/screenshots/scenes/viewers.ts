import { getEntitlementId } from '@/domain/order';
import { createTranslator } from '@/i18n/createTranslator';
import { createProduct } from '@/tests/support/server/productFactories';
import { uploadFile } from '@/tests/support/server/uploadFactories';
import { createSeller, createUser } from '@/tests/support/server/userFactories';
import { createPdf } from '@/tests/support/webviews/createPdf';
import { createBook, createEncryptedBook } from '@/tests/support/webviews/sampleEpubs';
import { BLUE_PAGE } from '@/tests/support/webviews/samplePdfs';

import { METRO_URL } from '../../addresses';
import { purchaseProduct } from '../../fakes/payment/purchaseProduct';
import { createEpub } from '../../seed/files/createEpub';
import { practiceBook } from '../../seed/files/practiceBook';
import { createScoreImage } from '../../seed/score/createScoreImage';
import { createScorePdf } from '../../seed/score/createScorePdf';
import type { Scene, SceneTools } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

type Variant = Omit<Scene, 'run'>;

const OVERSIZED_TEXT = ' '.repeat(9 * 1024 ** 2);

const KOREAN_BOOK = {
  ...practiceBook,
  language: 'ko',
  chapters: [
    '늦지 않았어요',
    '하루 이십 분',
    '천천히 치는 것도 실력이에요, 멈추지만 않는다면',
    '첫 연주',
  ].map((title) => ({
    title,
    bodyHtml:
      `<p>제 학생들은 대부분 서른이 넘어 처음 피아노 앞에 앉았습니다. 모두 늦어서 미안하다는 말로 시작했지만, 그럴 필요가 있는 사람은 없었습니다.</p>
      <p>좋아하는 노래를 <strong>한 곡</strong> 고르세요. <a href="chapter-1.xhtml">하루 이십 분</a>이면 충분합니다.</p>`.repeat(
        3,
      ),
  })),
};

async function createFileContents(
  language: Scene['language'],
): Promise<Record<string, Uint8Array>> {
  return {
    'Autumn waltz.pdf': await createScorePdf({
      title: 'Autumn waltz',
      composer: 'Mira Han',
      pageCount: 12,
    }),
    'Locked.pdf': createPdf([BLUE_PAGE], { password: 'waltz' }),
    'Damaged.pdf': Buffer.from('%PDF-1.7\nno objects'),
    'The Late Beginner.epub': createEpub(language === 'ko' ? KOREAN_BOOK : practiceBook),
    'Protected.epub': createEncryptedBook('http://www.w3.org/2001/04/xmlenc#aes128-cbc'),
    'Large.epub': createBook([''], { 'book/contents.xhtml': OVERSIZED_TEXT }),
    'Large chapter.epub': createBook(['', ''], { 'book/chapter-0.xhtml': OVERSIZED_TEXT }),
    'Lead sheet.png': await createScoreImage('Autumn waltz', 0, 5),
  };
}

/** Signs in as a new buyer of every sample, and returns the function that opens one by its name. */
async function buySamples(tools: SceneTools, language: Scene['language']) {
  const context = createSceneContext();
  const [seller, buyer] = await Promise.all([createSeller(context), createUser(context)]);
  const files = Object.entries(await createFileContents(language));
  const paths = new Map<string, string>();
  for (const [fileName, content] of files) {
    const { id: productId, assets } = await createProduct(context, seller, {
      type: fileName.endsWith('.epub') ? 'ebook' : 'sheet_music',
      title: language === 'ko' ? '늦게 시작하는 피아노' : 'Piano for late beginners',
      assets: [await uploadFile(context, seller, { fileName, content })],
    });
    await purchaseProduct(context, { buyerId: buyer.userId, productId });
    paths.set(
      fileName,
      `/purchases/${getEntitlementId(buyer.userId, productId)}/files/${assets[0]?.id}`,
    );
  }
  await signInToSell(tools, buyer, language);

  return (fileName: string) => tools.page.goto(`${METRO_URL}${paths.get(fileName)}`);
}

async function captureViewers(tools: SceneTools, { name, language = 'en' }: Variant) {
  const { page, fill, press, waitForText } = tools;
  const translate = createTranslator(language);
  const capture = (state: string) => tools.capture(`${name}-${state}`);
  const openFile = await buySamples(tools, language);

  await openFile('Autumn waltz.pdf');
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
  await capture('pdf');
  await press(translate('viewer.pagePosition', { pageNumber: 1, pageCount: 12 }));
  await fill(translate('viewer.pageNumber'), '40');
  await press(translate('viewer.go'));
  await capture('pdf-jump');
  await fill(translate('viewer.pageNumber'), '4');
  await press(translate('viewer.go'));
  await press(translate('viewer.startPageTurn'));
  await capture('pdf-page-turn');

  await openFile('Locked.pdf');
  await fill(translate('viewer.password'), 'tango');
  await press(translate('viewer.open'));
  await waitForText(translate('viewer.wrongPassword'));
  await capture('pdf-password');
  await openFile('Damaged.pdf');
  await waitForText(translate('viewer.damagedTitle'));
  await capture('damaged');

  await openFile('The Late Beginner.epub');
  await press(translate('reader.nextChapter'));
  await capture('epub');
  await press(translate('reader.contents'));
  await capture('epub-contents');
  await page.keyboard.press('Escape');
  await press(translate('reader.textSize'));
  await press(translate('reader.largerText'));
  await press(translate('reader.largerText'));
  await capture('epub-text-size');
  await openFile('Protected.epub');
  await waitForText(translate('reader.protectedTitle'));
  await capture('epub-protected');
  await openFile('Large.epub');
  await waitForText(translate('reader.tooLargeTitle'));
  await capture('epub-too-large');
  await openFile('Large chapter.epub');
  await page.frameLocator('iframe').getByText(translate('reader.chapterFailed')).waitFor();
  await capture('epub-chapter-failed');

  await openFile('Lead sheet.png');
  const image = page.getByRole('img', { name: 'Lead sheet.png' });
  await image.waitFor();
  await capture('image');
  await image.dblclick({ delay: 30 });
  await capture('image-zoomed');
}

const variants: Variant[] = [
  { name: 'viewer-light' },
  { name: 'viewer-dark-korean-320', colorScheme: 'dark', language: 'ko', width: 320 },
];

export const viewerScenes: Scene[] = variants.map((variant) => ({
  ...variant,
  run: (tools) => captureViewers(tools, variant),
}));
