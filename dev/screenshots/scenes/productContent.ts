import { fillDetails, openNewProduct } from './productFormSteps';
import type { Scene } from '../Scene';

export const productContentScenes: Scene[] = [
  {
    name: 'product-form-booking',
    async run(tools) {
      const { capture, fill, press } = tools;
      await openNewProduct(tools);
      await fillDetails(tools, /^Booking/, '1:1 online lesson');
      await press('Submit for review');
      await capture('product-form-missing');
      await press(/^Times/);
      await capture('product-form-booking-missing');
      await press(/^Times/);
      await capture('slots-empty');
      await press('Repeat weekly');
      await press('Tue', 'checkbox');
      await press('Sat', 'checkbox');
      await capture('slots-series');
      await press('Add 8 times');
      await press('Add a time');
      await fill('Minutes', '2');
      await press('Save');
      await capture('slots-invalid');
      await fill('Minutes', '50');
      await press('Save');
      await press('Back');
      await fill('Meeting link or address', 'https://meet.example.com/yuri-piano');
      await capture('product-form-booking');
    },
  },
  {
    name: 'product-form-commission',
    async run(tools) {
      const { page, capture, fill, press } = tools;
      await openNewProduct(tools);
      await fillDetails(tools, /^Custom commission/, 'Your song, arranged');
      await press('Add a question');
      await fill('Question', 'Which song would you like?');
      await press('Done');
      await press('Add a question');
      await fill('Question', 'Is there a date by which you need it, such as a wedding?');
      await page.getByRole('switch', { name: 'Required' }).click();
      await capture('product-form-question-sheet');
      await press('Done');
      await capture('product-form-questions');

      await press('Back');
      await press('Back');
      await press(/^Membership/);
      await capture('product-form-change-type');
      await press('Remove and change');
      await press('Next');
      await capture('product-form-membership');
    },
  },
];
