import { readElementValue } from '@/domain/price-watch/html-text';

describe('readElementValue', () => {
  it.each([
    ['<meta content="Tea &amp; cups > mugs">', 'Tea & cups > mugs'],
    [`<META title="content='1'" CONTENT='12.99'/>`, '12.99'],
    ['<meta data-content=1 content=12.99>', '12.99'],
  ])('reads the content attribute of %s', (html, expectedValue) => {
    expect(readElementValue(html)).toBe(expectedValue);
  });

  it('reads the text up to the matching closing tag', () => {
    expect(readElementValue('<span><span>&pound;</span>12.99</span> 5 reviews')).toBe('£12.99');
  });

  it('does not read the text after a void element', () => {
    expect(readElementValue('<meta itemprop="price"><p>5 reviews</p>')).toBeUndefined();
  });
});
