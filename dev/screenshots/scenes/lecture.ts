import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { MP4_CONTENT } from '@/tests/support/server/uploadFactories';

import {
  getVideoState,
  LESSON_DURATION_SEC,
  openLecture,
  pauseVideo,
  prependLessons,
  seekVideo,
  waitForPlayback,
} from './lectureSteps';
import { readLessonVideo } from '../../seed/files/seedFiles';
import type { Scene } from '../Scene';

const VIDEO_URL = /\/video\//;
const NEAR_END_SEC = LESSON_DURATION_SEC - 1;

const englishLecture = {
  title: 'Jazz piano from zero',
  lessons: [
    { title: 'Four shapes to start with', positionSec: LESSON_DURATION_SEC },
    { title: 'The two-five-one', positionSec: 12 },
    { title: 'Moving one finger at a time' },
    { title: 'Your first turnaround' },
  ],
};

/** Serves the first half of the first requested video, and answers 403 after `expireUrl`. */
async function routeExpiringUrl(page: Page) {
  const content = await readLessonVideo(LESSON_DURATION_SEC);
  const body = content.subarray(0, content.length / 2);
  let expiringUrl: string | undefined;
  let expireUrl: () => void = () => undefined;
  const expiration = new Promise<void>((resolve) => (expireUrl = resolve));

  await page.route(VIDEO_URL, async (route) => {
    if (expiringUrl === undefined) {
      expiringUrl = route.request().url();
      const headers = { 'Content-Range': `bytes 0-${body.length - 1}/${content.length}` };
      return route.fulfill({ status: 206, contentType: 'video/mp4', headers, body });
    }
    if (route.request().url() !== expiringUrl) return route.continue();
    await expiration;
    return route.fulfill({ status: 403 });
  });
  return expireUrl;
}

export const lectureScenes: Scene[] = [
  {
    name: 'lecture-watching',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await openLecture(tools, englishLecture);
      await waitForText('Resume at 0:12');
      await capture('lecture');
      await press('Resume at 0:12');
      await waitForPlayback(page, 14);
      await capture('lecture-playing');
      await press(/^Speed/);
      await page.getByRole('radio', { name: '1.5×' }).click();
      await capture('lecture-settings');
      await press('Done');

      await pauseVideo(page);
      const pausedSec = Math.floor((await getVideoState(page)).positionSec);
      await page.waitForResponse(/:commit/);
      await page.reload();
      // The player reports its position twice a second.
      await press(new RegExp(`^Resume at 0:(${pausedSec - 1}|${pausedSec})$`));
      const resumed = await waitForPlayback(page, 1);
      assert.ok(
        Math.abs(resumed.positionSec - pausedSec) < 3,
        `Resumed at ${resumed.positionSec}.`,
      );
      assert.equal(resumed.rate, 1.5);

      await seekVideo(page, NEAR_END_SEC);
      await waitForText(/^Up next in/);
      await capture('lecture-up-next');
      await waitForText('Lesson 3 of 4');
      await waitForPlayback(page, 1, resumed.url);
      await seekVideo(page, NEAR_END_SEC);
      await press('Stay here');
      await capture('lecture-ended');
    },
  },
  {
    name: 'lecture-recovery',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      const damagedLesson = { title: 'Bonus: a walking bass', content: MP4_CONTENT };
      const lessons = [
        { title: 'Four shapes', positionSec: 5 },
        { title: 'Shells' },
        damagedLesson,
      ];
      await openLecture(tools, { ...englishLecture, lessons });
      const expireUrl = await routeExpiringUrl(page);
      await press('Resume at 0:05');
      const first = await waitForPlayback(page, 8);
      expireUrl();
      const renewed = await waitForPlayback(page, 1, first.url);
      assert.ok(renewed.positionSec >= 7, `Renewed at ${renewed.positionSec}.`);

      await page.route(VIDEO_URL, (route) => route.fulfill({ status: 403 }));
      await press('Next lesson');
      await waitForText("Couldn't play this video");
      await capture('lecture-failed');
      await page.route(VIDEO_URL, () => undefined);
      await press('Retry');
      await capture('lecture-loading');
      await page.unrouteAll();

      await press(/^Lesson 3/);
      await waitForText("This phone can't play this video");
      await capture('lecture-undecodable');

      await press('Download Four shapes');
      await page.getByRole('button', { name: 'Remove the download of Four shapes' }).waitFor();
      await page.context().setOffline(true);
      await press(/^Lesson 1/);
      const downloaded = await waitForPlayback(page, 7);
      await press('Next lesson');
      await waitForText('This video needs a connection');
      await capture('lecture-offline');
      await page.context().setOffline(false);
      await waitForPlayback(page, 1, downloaded.url);
    },
  },
  {
    name: 'lecture-long',
    width: 320,
    async run(tools) {
      const { page, capture, waitForText } = tools;
      const { product, purchaseUrl } = await openLecture(tools, englishLecture);
      await prependLessons(product, 200);
      await waitForText('Lesson 198 of 200');
      await page.getByRole('button', { name: /^Lesson 198/ }).waitFor();
      await capture('lecture-200-lessons-320');
      const rowCount = await page.getByRole('button', { name: /^Lesson \d/ }).count();
      assert.ok(rowCount < 40, `${rowCount} of 200 rows are rendered.`);

      await page.goto(`${purchaseUrl}/files/${product.assets[0]?.id ?? ''}`);
      await waitForPlayback(page, 1);
      await capture('lecture-single-video-320');
    },
  },
  {
    name: 'lecture-dark-korean',
    colorScheme: 'dark',
    language: 'ko',
    width: 320,
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      const lessons = Array.from({ length: 12 }, (_, index) => ({
        title: `왼손 보이싱으로 익히는 투파이브원 진행과 턴어라운드 ${index + 1}`,
        positionSec: index < 10 ? LESSON_DURATION_SEC : (11 - index) * 20,
      }));
      await openLecture(tools, { title: '처음부터 배우는 재즈 피아노', lessons, language: 'ko' });
      await waitForText('0:20부터 이어 보기');
      await capture('lecture-dark-korean-320');
      await press('0:20부터 이어 보기');
      const { url } = await waitForPlayback(page, 21);
      await capture('lecture-playing-dark-korean-320');
      await seekVideo(page, NEAR_END_SEC);
      await waitForText(/초 뒤 다음 강의/);
      await capture('lecture-up-next-dark-korean-320');
      await waitForPlayback(page, 1, url);
      await seekVideo(page, NEAR_END_SEC);
      await waitForText('완강을 축하해요');
      await capture('lecture-finished-dark-korean-320');
    },
  },
];
