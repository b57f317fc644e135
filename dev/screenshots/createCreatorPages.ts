import { limits } from '@/domain/limits';
import type { ServerContext } from '@/functions/src/context';
import { getBlockCollection } from '@/functions/src/firestore/collections';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { createProduct, type DraftOverrides } from '@/tests/support/server/productFactories';
import { addBlocks } from '@/tests/support/server/storedDocuments';
import { uploadImage } from '@/tests/support/server/uploadFactories';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

import { covers } from '../seed/art/covers';
import { portrait } from '../seed/art/portrait';
import { renderJpeg } from '../seed/art/svg';

async function uploadArt(context: ServerContext, seller: TestSeller, svg: string) {
  return (await uploadImage(context, seller, { content: await renderJpeg(svg) })).storageKey;
}

/** Approval adds a block for the product, which is removed so that the caller sets the order. */
async function createProductIds(
  context: ServerContext,
  seller: TestSeller,
  drafts: DraftOverrides[],
) {
  const productIds = [];
  for (const draft of drafts) productIds.push((await createProduct(context, seller, draft)).id);
  await context.firestore.recursiveDelete(getBlockCollection(context.firestore, seller.userId));
  return productIds;
}

/** A page with a block of every kind. */
export async function createFullPage(context: ServerContext): Promise<TestSeller> {
  const seller = await createSeller(context);
  const [lectureId, membershipId, bookingId] = await createProductIds(context, seller, [
    {
      type: 'lecture',
      title: 'Jazz piano from zero',
      priceKrw: 89_000,
      coverKey: await uploadArt(context, seller, covers.sunsetKeys),
    },
    {
      type: 'membership',
      title: 'Friday score club',
      priceKrw: 9_900,
      coverKey: await uploadArt(context, seller, covers.record),
    },
    { type: 'booking', title: '1:1 online lesson', priceKrw: 55_000 },
  ]);
  await addBlocks(context, seller.userId, [
    { productId: lectureId, cardSize: 'large' },
    { label: 'New video every Friday', url: 'youtube.com/@mirapiano' },
    { productId: membershipId },
    { kind: 'divider' },
    { body: 'Spring lessons are open.\nBring a piece that you are stuck on.' },
    { productId: bookingId },
    { label: 'Listen on Spotify', url: 'open.spotify.com/artist/mira' },
  ]);
  await publishProfile(context, seller, {
    title: 'Mira’s Piano Room',
    bio: 'Easy jazz arrangements and lessons.\n매주 금요일 새 악보를 올려요.',
    avatarKey: await uploadArt(context, seller, portrait),
    socialLinks: { instagram: 'mira', youtube: 'mira', tiktok: 'mira', email: 'hi@mira.example' },
  });
  return seller;
}

/** A page with long Korean text, the highest price, every social icon and no image. */
export async function createLongTextPage(context: ServerContext): Promise<TestSeller> {
  const seller = await createSeller(context);
  const title = '처음 시작하는 어른을 위한 재즈 피아노 즉흥 연주와 편곡 마스터 클래스';
  const [productId] = await createProductIds(context, seller, [
    { type: 'membership', title, priceKrw: limits.maxPriceKrw },
  ]);
  await addBlocks(context, seller.userId, [
    { productId, cardSize: 'large' },
    { productId },
    {
      label: '띄어쓰기없이아주길게이어지는링크이름도카드밖으로넘치지않아요',
      url: 'blog.naver.com/hana',
    },
    { label: '', url: '하나피아노.한국' },
    {
      body: '레슨은 매주 화요일과 목요일 저녁에 열려요.\n\n처음 오시는 분은 오픈채팅으로 먼저 연락해 주세요.',
    },
  ]);
  const username = 'hana';
  await publishProfile(context, seller, {
    title: '하나의 작은 피아노 공방과 자장가 연구소',
    bio: '아이와 함께 듣는 자장가를 쓰고 가르쳐요. 악보는 모두 직접 편곡했고, 초보자도 한 달이면 연주할 수 있어요.',
    theme: 'blossom',
    socialLinks: {
      instagram: username,
      youtube: username,
      tiktok: username,
      x: username,
      facebook: username,
      twitch: username,
      soundcloud: username,
      email: 'hi@hana.example',
    },
  });
  return seller;
}
