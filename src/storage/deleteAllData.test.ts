import { deleteAllData } from './deleteAllData';
import { RecordStore } from './RecordStore';

function createServices() {
  return {
    recordRepository: { eraseDatabase: jest.fn(), createDatabase: jest.fn() },
    deviceCalendar: { deleteCalendar: jest.fn() },
    reminderScheduler: { cancelAllReminders: jest.fn() },
    analytics: { clearQueue: jest.fn() },
    temporaryFiles: { deleteAllFiles: jest.fn() },
  };
}

function deleteData(services) {
  return deleteAllData(services, new RecordStore(services.recordRepository), 'calendar-1');
}

test.each([
  ['database', 'recordRepository', 'eraseDatabase'],
  ['calendar', 'deviceCalendar', 'deleteCalendar'],
  ['reminders', 'reminderScheduler', 'cancelAllReminders'],
  ['analyticsQueue', 'analytics', 'clearQueue'],
  ['temporaryFiles', 'temporaryFiles', 'deleteAllFiles'],
])('a rejection in the %s step is returned with its cause', async (step, serviceName, methodName) => {
  const services = createServices();
  const cause = new Error('injected failure');
  services[serviceName][methodName].mockRejectedValue(cause);

  expect(await deleteData(services)).toEqual([{ step, cause }]);
});

test('a programming error rejects', async () => {
  await expect(deleteData({ ...createServices(), reminderScheduler: undefined })).rejects.toThrow(TypeError);
});

test('a programming error stops no later step', async () => {
  const services = { ...createServices(), reminderScheduler: undefined };

  await Promise.allSettled([deleteData(services)]);

  expect(services.temporaryFiles.deleteAllFiles).toHaveBeenCalledTimes(1);
});
