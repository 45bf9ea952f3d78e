import {generatePDF} from 'react-native-html-to-pdf';

import {
  createNativePdfGenerator,
  PDF_TIMEOUT_MS,
} from '../../../../App/Services/Native/NativePdfGenerator';

jest.mock('react-native-file-access', () => jest.requireActual<object>('./Fakes/FakeFileAccess'));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const convert = jest.mocked(generatePDF);

beforeEach(() => {
  jest.useFakeTimers();
  convert.mockReset().mockResolvedValue({filePath: '/cache/report.pdf'});
});

it('returns the URI of the temporary file', async () => {
  expect(await createNativePdfGenerator().generatePdf('<p>')).toBe('file:///cache/report.pdf');
});

it('prints on white A4 pages without margins', async () => {
  await createNativePdfGenerator().generatePdf('<p>');

  expect(convert).toHaveBeenCalledWith(
    expect.objectContaining({width: 595, height: 842, padding: 0, bgColor: '#FFFFFF'}),
  );
});

it('does not start a conversion while another is running', async () => {
  convert.mockReturnValueOnce(new Promise(() => {}));
  const generator = createNativePdfGenerator();

  void generator.generatePdf('first');
  void generator.generatePdf('second');
  await jest.advanceTimersByTimeAsync(1000);

  expect(convert).toHaveBeenCalledTimes(1);
});

it('rejects when the conversion exceeds the timeout', async () => {
  convert.mockReturnValueOnce(new Promise(() => {}));

  const generation = createNativePdfGenerator().generatePdf('<p>');
  await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS);

  await expect(generation).rejects.toThrow(`exceeded ${PDF_TIMEOUT_MS} ms`);
});

it('runs the next conversion after a failed one', async () => {
  convert.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
  const generator = createNativePdfGenerator();

  const results = await Promise.allSettled([
    generator.generatePdf('a'),
    generator.generatePdf('b'),
  ]);

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
