import {
  expectToast,
  failWith,
  fillInListing,
  holdReplies,
  openNewListing,
  press,
  pressRetryIn,
  setUpApp,
  type,
} from '@test/support/phone';
import { screen, waitFor } from '@testing-library/react-native';

const app = setUpApp();

beforeEach(() => openNewListing(app));

async function addPhoto() {
  await press('Library');
  await screen.findByLabelText('The listing’s photo');
}

async function savedPhotoKey() {
  await expectToast('Your listing is live');
  return app.api.store.listings[0].photoKey;
}

test.each([
  [{ width: 4000, height: 3000 }, [{ width: 1600 }, { width: 320 }]],
  [{ width: 3000, height: 4000 }, [{ height: 1600 }, { height: 320 }]],
  [{ width: 900, height: 600 }, [{ width: 900 }, { width: 320 }]],
])('a photo of %j is saved at %j', async (size, savedSizes) => {
  app.phone.photos.measure.mockResolvedValue(size);

  await addPhoto();

  expect(app.phone.photos.saveAsJpeg.mock.calls.map(([, saved]) => saved)).toEqual(savedSizes);
});

test('a photo that cannot be opened says so', async () => {
  app.phone.photos.measure.mockRejectedValue(new Error('Cannot decode'));

  await press('Library');

  expect(await screen.findByText('That photo could not be opened. Try another.')).toBeOnTheScreen();
});

test.each([
  ['Camera', 'Lorg is not allowed to use the camera'],
  ['Library', 'Lorg is not allowed to see your photos'],
])('a denied %s is disabled, with the reason', async (option, reason) => {
  app.phone.photos.pick.mockResolvedValue('denied');

  await press(option);
  await screen.findByText(reason);
  await screen.findByRole('button', { name: /Camera|Library/, disabled: false });

  expect(screen.getByRole('button', { name: option })).toBeDisabled();
});

describe('when Android ends the app while the camera is open', () => {
  beforeEach(async () => {
    await type('Colour', 'Black');
    app.phone.photos.pick.mockReturnValue(new Promise(() => {}));
    await press('Camera');
    await app.restart('/');
  });

  test('the next launch returns to what was typed', async () => {
    expect(await screen.findByLabelText('Colour')).toHaveDisplayValue('Black');
  });

  test('the photo is recovered', async () => {
    await screen.findByLabelText('The listing’s photo');

    expect(app.phone.photos.measure).toHaveBeenCalledWith('file:///recovered.jpg');
  });
});

describe('saving with a photo', () => {
  beforeEach(async () => {
    await fillInListing();
    await addPhoto();
  });

  async function failToUpload() {
    app.api.answer('POST /photos', failWith(503));
    await press('Save');
    await screen.findByText(/The photo did not upload/);
    app.api.restore('POST /photos');
  }

  test('uploads it first, allowing two minutes', async () => {
    await press('Save');
    await savedPhotoKey();

    const requests = app.phone.http.request.mock.calls.flat();
    expect(requests.filter(({ method }) => method === 'POST')).toMatchObject([
      { url: '/photos', timeout: 120_000 },
      { url: '/listings', data: { photoKey: expect.any(String) } },
    ]);
  });

  test('locks the fields meanwhile, so that no change goes unsaved', async () => {
    holdReplies(app.api, 'POST /photos');

    await press('Save');

    await waitFor(() => expect(screen.queryByLabelText('Colour')).toBeNull());
  });

  test('Retry after a failed upload saves with the photo', async () => {
    await failToUpload();

    await press('Retry');

    expect(await savedPhotoKey()).toEqual(expect.any(String));
  });

  test('"Save without photo" after a failed upload does that', async () => {
    await failToUpload();

    await press('Save without photo');

    expect(await savedPhotoKey()).toBeNull();
  });

  test('Retry after a failed save does not upload it again', async () => {
    app.api.answer('POST /listings', failWith(500));
    await press('Save');
    await expectToast('Retry');
    app.api.restore('POST /listings');

    await pressRetryIn('toast');
    await savedPhotoKey();

    expect(app.api.requestsTo('POST /photos')).toHaveLength(1);
  });
});
