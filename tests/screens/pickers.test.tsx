import 'react-native-gesture-handler/jestSetup';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useImagePicker } from '@/components/image-crop/useImagePicker';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { LanguageProvider } from '@/contexts/language';
import { ServicesContext } from '@/contexts/services';
import { limits } from '@/domain/limits';
import type { AppServices } from '@/services/AppServices';
import { deviceDateTimePicker } from '@/services/device/deviceDateTimePicker';
import type { ImageUsage } from '@/services/media/getImageTransform';

import { createFakeImagePicker } from '../support/app/createFakeImagePicker';
import { createMemoryFileStorage } from '../support/app/createMemoryFileStorage';
import { pressControl } from '../support/app/interactions';

function renderWithServices(element: ReactElement, services: Partial<AppServices>) {
  render(
    <ServicesContext value={services as AppServices}>
      <LanguageProvider>{element}</LanguageProvider>
    </ServicesContext>,
  );
}

describe('the image picker', () => {
  async function pickPhoto(usage: ImageUsage, bytes?: number) {
    const imagePicker = createFakeImagePicker(createMemoryFileStorage());
    imagePicker.queueImage({ content: new Uint8Array(3), bytes });
    const onResult = jest.fn();

    function PickButton() {
      const { pickImage, cropDialog } = useImagePicker();
      return (
        <>
          <Button label="Pick" onPress={() => void pickImage(usage).then(onResult, onResult)} />
          {cropDialog}
        </>
      );
    }

    renderWithServices(<PickButton />, { imagePicker });
    await pressControl('Pick');

    async function waitForResult() {
      await waitFor(() => expect(onResult).toHaveBeenCalled());
      return onResult.mock.lastCall[0];
    }

    async function getConfirmedCrop() {
      await imagePicker.confirmCrop();
      await waitForResult();
      return imagePicker.transforms.at(-1)?.crop;
    }

    return { waitForResult, getConfirmedCrop };
  }

  /** The frame is then 300 points wide, with its centre at (170, 300). */
  async function layOutCanvas() {
    const canvas = await screen.findByLabelText('Photo to crop');
    fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 340, height: 600 } } });
    // Gesture Handler applies new callbacks with `setImmediate`.
    await new Promise((resolve) => setImmediate(resolve));
    return canvas;
  }

  test('a drag moves the crop', async () => {
    const { getConfirmedCrop } = await pickPhoto('avatar');
    await layOutCanvas();

    fireGestureHandler(getByGestureTestId('crop-pan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: 20 },
      { state: State.END },
    ]);

    expect(await getConfirmedCrop()).toMatchObject({ originX: 300, width: 3000 });
  });

  test('a pinch zooms at the fingers', async () => {
    const { getConfirmedCrop } = await pickPhoto('avatar');
    await layOutCanvas();

    fireGestureHandler(getByGestureTestId('crop-pinch'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, scale: 1 },
      { scale: 2, focalX: 20, focalY: 150 },
      { state: State.END },
    ]);

    expect(await getConfirmedCrop()).toMatchObject({ originX: 500, originY: 0, width: 1500 });
  });

  test('the zoom button narrows the crop of a cover', async () => {
    const { getConfirmedCrop } = await pickPhoto('cover');

    await pressControl('Zoom in');

    expect(await getConfirmedCrop()).toMatchObject({ width: 3200, height: 1800 });
  });

  test('an accessibility action moves the crop', async () => {
    const { getConfirmedCrop } = await pickPhoto('avatar');
    const canvas = await layOutCanvas();

    fireEvent(canvas, 'accessibilityAction', { nativeEvent: { actionName: 'moveLeft' } });

    expect(await getConfirmedCrop()).toMatchObject({ originX: 800 });
  });

  test('Cancel returns no file', async () => {
    const { waitForResult } = await pickPhoto('avatar');

    await pressControl('Cancel');

    expect(await waitForResult()).toBeNull();
  });

  test('a preview image is returned without a crop dialog', async () => {
    const { waitForResult } = await pickPhoto('preview');

    expect(await waitForResult()).toMatchObject({ purpose: 'image', fileName: 'preview.jpg' });
  });

  test('a photo above the size limit is refused before the crop', async () => {
    const { waitForResult } = await pickPhoto('cover', limits.maxImageBytes + 1);

    expect(await waitForResult()).toMatchObject({ code: 'image-too-large' });
  });
});

describe('the date field on iOS', () => {
  function renderField() {
    const onChange = jest.fn();
    const value = new Date('2027-01-31T15:30:00Z');
    renderWithServices(
      <DateTimeField label="Starts" mode="datetime" value={value} onChange={onChange} />,
      { dateTimePicker: deviceDateTimePicker },
    );
    return onChange;
  }

  async function selectInPicker(date: Date) {
    await pressControl('Starts');
    const picker = await waitFor(() =>
      screen.UNSAFE_getByProps({ timeZoneName: 'Asia/Seoul', display: 'inline' }),
    );
    fireEvent(picker, 'valueChange', {}, date);
  }

  test('the value is shown in Korea time', () => {
    renderField();

    expect(screen.getByRole('button', { name: 'Starts' })).toHaveAccessibilityValue({
      text: '1 Feb 2027, 00:30',
    });
  });

  test('Done reports the selected date', async () => {
    const onChange = renderField();
    await selectInPicker(new Date('2027-02-03T01:00:00Z'));

    await pressControl('Done');

    expect(onChange.mock.calls).toEqual([[new Date('2027-02-03T01:00:00Z')]]);
  });

  test('closing the sheet discards the selection', async () => {
    const onChange = renderField();
    await selectInPicker(new Date('2027-02-03T01:00:00Z'));

    await pressControl('Close');

    expect(onChange).not.toHaveBeenCalled();
  });
});
