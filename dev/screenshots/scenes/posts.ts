import type { Language } from '@/domain/language';
import { createTranslator } from '@/i18n/createTranslator';
import { createProduct, savePost } from '@/tests/support/server/productFactories';
import { PDF_CONTENT, uploadFile } from '@/tests/support/server/uploadFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import type { Scene, SceneTools } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

async function openPosts(tools: SceneTools, title: string, language: Language) {
  const translate = createTranslator(language);
  const context = createSceneContext();
  const seller = await createSeller(context, { language });
  const product = await createProduct(context, seller, {
    type: 'membership',
    title,
    status: 'draft',
  });
  await signInToSell(tools, seller, language);
  await tools.press(new RegExp(`^${translate('products.title')}`));
  await tools.press(translate('products.menu'));
  await tools.press(new RegExp(`^${translate('products.posts')}`));
  await tools.waitForText(translate('posts.emptyTitle'));
  return { context, seller, product };
}

async function attachFiles({ page, press }: SceneTools, contentsByName: Record<string, Buffer>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('File')]);
  const files = Object.entries(contentsByName);
  await chooser.setFiles(
    files.map(([name, buffer]) => ({ name, buffer, mimeType: 'application/pdf' })),
  );
}

export const postScenes: Scene[] = [
  {
    name: 'catalog-posts',
    async run(tools) {
      const { page, capture, fill, press, waitForText } = tools;
      const { context, seller, product } = await openPosts(tools, 'Friday score club', 'en');
      await capture('posts-empty');
      await press('Write a post');
      await press('Publish');
      await capture('post-form-invalid');
      await fill('Title', 'A waltz for February');
      await page.frameLocator('iframe').getByRole('textbox').fill('Keep the left hand light.');
      await attachFiles(tools, { 'Waltz.pdf': PDF_CONTENT, 'Notes.docx': PDF_CONTENT });
      await waitForText(/Uploaded/);
      await capture('post-form');
      await press('Back');

      const attachments = [await uploadFile(context, seller, { fileName: 'Snow etude.pdf' })];
      await savePost(context, product, { title: 'Welcome to the club' });
      await savePost(context, product, { title: 'How I practise a new piece' });
      await savePost(context, product, { title: 'Snow etude, with fingering', attachments });
      await waitForText('Snow etude');
      await capture('posts');
      await press(/Welcome to the club/);
      await page.frameLocator('iframe').getByText('Hello.').waitFor();
      await page.context().setOffline(true);
      await press('Delete');
      await capture('post-delete');
      await press('Delete post');
      await press('Continue writing');
      await press('Publish');
      await waitForText('Unsent');
      await capture('posts-unsent');

      await press('Write a post');
      await fill('Title', 'Bonus score');
      await attachFiles(tools, { 'Damaged.pdf': Buffer.from('Not a PDF') });
      await waitForText('Damaged.pdf');
      await press('Publish');
      await page.context().setOffline(false);
      await waitForText('Not saved');
      await capture('posts-refused');
    },
  },
  {
    name: 'catalog-posts-dark-korean',
    colorScheme: 'dark',
    language: 'ko',
    width: 320,
    async run(tools) {
      const { page, capture, fill, press } = tools;
      const { context, seller, product } = await openPosts(tools, '금요일 악보 모임', 'ko');
      await savePost(context, product, {
        title: '2월의 악보, 잠들기 전에 조용히 치기 좋은 달빛 자장가와 연습 방법',
        bodyHtml: '<p>왼손은 <strong>가볍게</strong>, 페달은 마디마다 바꿔 주세요.</p>',
        attachments: [await uploadFile(context, seller, { fileName: '달빛 자장가.pdf' })],
      });
      await press(/2월의 악보/);
      await page.frameLocator('iframe').getByText('가볍게').waitFor();
      await fill('제목', '2월의 악보');
      await capture('post-form-dark-korean-320');
      await press('뒤로');
      await capture('posts-dark-korean-320');
    },
  },
];
