import { printToFileAsync } from 'expo-print';

import { expoPdfExporter } from './expoPdfExporter';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ uri, move: (destination) => mockMoveFile(uri, destination.uri) })),
}));
jest.mock('./expoTemporaryFiles', () => ({
  expoTemporaryFiles: { reserveUri: (fileName) => `file:///cache/Output/${fileName}` },
}));

const REQUEST = {
  html: '<p>Report</p>',
  pageLayout: { widthPoints: 595, heightPoints: 842, marginPoints: 40 },
  baseName: 'Almanac',
};

beforeEach(() => {
  mockMoveFile.mockReset();
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/uuid.pdf', numberOfPages: 1 });
});

test('the page size, the margins and a fixed text zoom reach expo-print', async () => {
  await expoPdfExporter.exportPdf(REQUEST);
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
  });
});

test('the printed file is moved, so that no second copy stays in the cache', async () => {
  await expoPdfExporter.exportPdf(REQUEST);
  expect(mockMoveFile.mock.calls).toEqual([['file:///cache/Print/uuid.pdf', 'file:///cache/Output/Almanac.pdf']]);
});

test('the result is a PDF named after baseName', async () => {
  expect(await expoPdfExporter.exportPdf(REQUEST)).toEqual({
    uri: 'file:///cache/Output/Almanac.pdf',
    mimeType: 'application/pdf',
  });
});

test('a print failure rejects', async () => {
  printToFileAsync.mockRejectedValue(new Error('An error occurred while writing the PDF data'));
  await expect(expoPdfExporter.exportPdf(REQUEST)).rejects.toThrow('writing the PDF data');
});
