import type {Language} from '../../../App/Models/Records';
import {buildShareDetails} from '../../../App/Reports/ShareDetails';
import {buildContact, buildReportSample} from '../../support/ReportSamples';

const createdAt = new Date(2027, 0, 12, 16, 20).getTime();

function getFileName(name: string, language: Language = 'en'): string {
  return buildShareDetails(buildReportSample({project: {name}}), {language, createdAt}).fileName;
}

describe('buildShareDetails', () => {
  it.each([
    ['Haus 3/4: "Süd"', 'Disinfection report Haus 3-4 Süd 2027-01-12.pdf'],
    ['..\\100% #1?', 'Disinfection report ..-100 1 2027-01-12.pdf'],
    ['???', 'Disinfection report 2027-01-12.pdf'],
  ])('names the file of project %s', (name, expectedFileName) => {
    expect(getFileName(name)).toBe(expectedFileName);
  });

  it("uses the report's language", () => {
    expect(getFileName('Halle', 'de')).toBe('Desinfektionsprotokoll Halle 2027-01-12.pdf');
  });

  it('keeps the file name within 255 bytes', () => {
    expect(Buffer.byteLength(getFileName('😀'.repeat(100), 'de'))).toBeLessThanOrEqual(255);
  });

  it('lists each address once and leaves out contacts without one', () => {
    const {project} = buildReportSample();
    const contacts = ['a@example.com', null, 'a@example.com', 'b@example.com'].map(
      (email, index) => ({...buildContact(project.id, index), email}),
    );

    const {recipients} = buildShareDetails({project, contacts}, {language: 'en', createdAt});

    expect(recipients).toEqual(['a@example.com', 'b@example.com']);
  });
});
