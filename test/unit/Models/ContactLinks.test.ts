import {getMailUrl, getPhoneUrl} from '../../../App/Models/ContactLinks';

it.each([
  ['(0561) 12 34-5', 'tel:056112345'],
  ['+49 (0)561 1234', 'tel:+495611234'],
])('dials "%s" as %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});

it('encodes reserved characters of an e-mail address', () => {
  expect(getMailUrl('a?b&c@example.com')).toBe('mailto:a%3Fb%26c@example.com');
});
