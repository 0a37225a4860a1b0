import { buildEmailUrl, buildLinkedinUrl, buildPhoneUrl } from '../contactUrls';

it.each([
  ['sam@example.com', 'mailto:sam@example.com'],
  ['sam@example.com?bcc=x', 'mailto:sam@example.com%3Fbcc%3Dx'],
  ['ask Pat', null],
])('builds from the email "%s" the URL %s', (email, url) => {
  expect(buildEmailUrl(email)).toBe(url);
});

it.each([
  ['+1 (212) 555-0100', 'tel:+12125550100'],
  ['212.555.0100 ext. 42', 'tel:2125550100,42'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['\u202a+1 212\u2011555\u20110100\u202c', 'tel:+12125550100'],
  ['*21*5550100#', null],
  ['-----', null],
])('builds from the phone number "%s" the URL %s', (phone, url) => {
  expect(buildPhoneUrl(phone)).toBe(url);
});

it.each([
  ['linkedin.com/in/sam', 'https://linkedin.com/in/sam'],
  ['http://uk.linkedin.com/in/sam', 'https://uk.linkedin.com/in/sam'],
  ['https://linkedin.com.example.com/in/sam', null],
  ['javascript:alert(1)', null],
])('builds from the link "%s" the URL %s', (link, url) => {
  expect(buildLinkedinUrl(link)).toBe(url);
});
