import { readAddress } from '@/extraction/parsers/address-parser';

describe('readAddress', () => {
  it.each([
    '310 W 4th St, Tulsa, OK 74103',
    '9 Heron Way Suite 210, Boise, ID 83702',
    'Flat 2, 18 Weavers Close, Leeds LS6 2QT',
    '4 Kingsway, London WC2B 6AN',
    '2/71 Marine Pde, Coogee NSW 2034',
    'Plot 14, Sector 29, Gurugram, Haryana 122001',
    '8 Rue des Lilas, 69003 Lyon',
    'Lindenweg 4, 50667 Köln',
    'Vestergade 9, 8000 Aarhus',
    'ul. Długa 5, 31-147 Kraków',
    'R. do Sol 14, 4000-529 Porto, Portugal',
    '3 Chome-8-1 Nishi, Naka Ward, Nagoya 460-0008',
    'Jl. Melati No.12, Sanur, Bali 80228',
    'Bolívar 410, Monserrat, Buenos Aires, Argentina',
    '70 Birch St, Gary, IN 46402',
    '6 March Road, Wisbech PE14 9EB',
    'Kenyatta Avenue, Nakuru',
  ])('reads %j whole', (address) => {
    expect(readAddress(address, ['Share'])).toBe(address);
  });

  it('joins the lines up to the postcode', () => {
    expect(readAddress('18 Mill Lane', ['Otley', 'LS21 1AA', 'Parking nearby'])).toBe(
      '18 Mill Lane, Otley, LS21 1AA',
    );
  });

  it('joins a street that wraps before its type', () => {
    expect(readAddress('7 Old Orchard', ['Road, Otley'])).toBe('7 Old Orchard Road, Otley');
  });

  it('joins a street that wraps after its number', () => {
    expect(readAddress('The workshop is at 7', ['Orchard Road, Otley'])).toBe(
      '7 Orchard Road, Otley',
    );
  });

  it.each([
    ['we are at 18 mill lane if you want to come', '18 mill lane'],
    ['Cafe · 310 Oak St · Open now', '310 Oak St'],
    ['Address: 310 Oak St, Tulsa, OK 74103 (918) 555-0142', '310 Oak St, Tulsa, OK 74103'],
  ])('cuts the address out of %j', (line, expected) => {
    expect(readAddress(line, [])).toBe(expected);
  });

  it.each([
    '5 min drive',
    '2 for the road',
    '3 easy steps to close your account',
    'Order 482913',
    'June 10, 2027',
    '128 GB, 48 MP, 4500 mAh',
  ])('finds no address in %j', (line) => {
    expect(readAddress(line, [])).toBeNull();
  });
});
