import { screen } from '@testing-library/react-native';

import { readRecords } from '@test/committedData';
import { flushPendingWork } from '@test/renderApp';
import { enterText, pickValue, pressButton, pressControl } from '@test/userActions';

import { openTool } from './openTool';

describe('appointments', () => {
  test('a new appointment is saved with its note and reminder', async () => {
    const services = await openTool('Appointments');

    await pressButton('Add an appointment');
    await pressControl('radio', 'Midwife');
    await pickValue(/^Date/, '2027-05-20');
    await pressControl('radio', '1 day before');
    await enterText('Questions and notes', ' Ask about iron. ');
    await pressButton('Save');

    expect(await readRecords(services, 'appointments')).toMatchObject([
      {
        title: 'Midwife',
        startsAt: Date.parse('2027-05-20T08:00Z'),
        reminderLeadMinutes: 1440,
        note: 'Ask about iron.',
      },
    ]);
  });

  test('a blank title is refused', async () => {
    await openTool('Appointment');

    await enterText('What is it for?', '  ');
    await pressButton('Save');

    expect(screen.getByText('Enter a title, or choose one below.')).toBeVisible();
  });

  test('a deleted appointment can be restored with Undo', async () => {
    await openTool('Appointments', { scenario: 'pregnancy' });

    await pressButton(/^Blood test/);
    await pressButton('Delete');
    expect(screen.queryByText('Blood test')).toBeNull();
    await pressButton('Undo');

    expect(screen.getByText('Blood test')).toBeVisible();
  });
});

describe('bump photos', () => {
  test('a photo is stored under the id of its record', async () => {
    const services = await openTool('BumpPhotos');

    await pressButton('Camera');

    const [{ id }] = await readRecords(services, 'bumpPhotos');
    expect(await services.photoRepository.listPhotoIds()).toEqual([id]);
  });

  test('a displayed photo bypasses the image cache', async () => {
    await openTool('BumpPhotos');

    await pressButton('Library');

    expect(await screen.findByLabelText('Bump photo')).toHaveProp('cachePolicy', 'none');
  });

  test('a thumbnail has no label besides that of its button', async () => {
    await openTool('BumpPhotos', { scenario: 'pregnancy' });
    await flushPendingWork();

    expect(screen.queryAllByLabelText('Bump photo')).toHaveLength(0);
  });

  test('a photo is not opened when the gallery was closed during its save', async () => {
    const services = await openTool('BumpPhotos');
    const pendingWrite = Promise.withResolvers();
    jest.spyOn(services.photoRepository, 'savePhoto').mockReturnValue(pendingWrite.promise);
    await pressButton('Camera');

    await pressButton('Back');
    await flushPendingWork(pendingWrite.resolve);

    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  });

  test('changing the date moves a photo to another week', async () => {
    await openTool('BumpPhotos');

    await pressButton('Library');
    await pickValue(/^Taken on/, '2027-04-28');

    expect(screen.getByText('28 weeks, 4 days')).toBeVisible();
  });

  test('a denied permission leads to the system settings', async () => {
    const services = await openTool('BumpPhotos');
    services.photoPicker.outcome = 'permissionDenied';

    await pressButton('Camera');
    await pressButton('Open settings');

    expect(services.appLifecycle.systemSettingsOpenCount).toBe(1);
  });

  test('a photo that failed to save is kept for a retry', async () => {
    const services = await openTool('BumpPhotos');
    services.disk.isFull = true;
    await pressButton('Camera');

    services.disk.isFull = false;
    await pressButton('Try again');

    expect(await services.photoRepository.listPhotoIds()).toHaveLength(1);
  });

  test('a new photo cannot replace one that failed to save', async () => {
    const services = await openTool('BumpPhotos');
    services.disk.isFull = true;

    await pressButton('Camera');

    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
  });

  test('a photo is not opened when its record failed to save', async () => {
    const services = await openTool('BumpPhotos');
    jest.spyOn(services.recordRepository, 'writeChanges').mockRejectedValue(new Error('disk is full'));

    await pressButton('Camera');

    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  });

  test('deleting a photo deletes its bytes', async () => {
    const services = await openTool('BumpPhotos', { scenario: 'pregnancy' });

    await pressButton('Bump photo, 23 weeks, 1 day');
    await pressButton('Delete photo');
    await pressButton('Delete');
    await flushPendingWork();

    expect(await services.photoRepository.listPhotoIds()).toEqual(['photo-0', 'photo-1', 'photo-2', 'photo-3']);
  });

  test('the bytes are deleted when a failed deletion is retried', async () => {
    const services = await openTool('BumpPhotos', { scenario: 'pregnancy' });
    await pressButton('Bump photo, 23 weeks, 1 day');
    await pressButton('Delete photo');
    services.disk.isFull = true;
    await pressButton('Delete');
    await flushPendingWork();

    services.disk.isFull = false;
    await pressButton('Try again');

    expect(await services.photoRepository.listPhotoIds()).not.toContain('photo-4');
  });

  test('the comparison shows the days between the two chosen photos', async () => {
    await openTool('BumpComparison', { scenario: 'pregnancy' });

    await pressButton('Later photo, Left photo');

    expect(screen.getByText('68 days apart')).toBeVisible();
  });

  test('a photo whose bytes are missing says so', async () => {
    await openTool('BumpPhotos', {
      data: { bumpPhotos: [{ id: 'missing', pregnancyId: 'pregnancy', date: '2027-05-01' }] },
    });

    expect(await screen.findByText('This photo can’t be opened.')).toBeVisible();
  });
});
