import { hasValidCheckDigit, normalizeBarcode } from '../src/index.js';

describe('normalizeBarcode', () => {
  test.each([
    ['070847811169', 'upc_a'],
    ['070847811169', 'ean13'],
    ['0070847811169', 'ean13'],
    ['0070847811169', 'upc_a'],
    ['00070847811169', undefined],
  ])('gives %s reported as %s the one 13-digit form', (text, type) => {
    expect(normalizeBarcode(text, type)).toBe('0070847811169');
  });

  test.each([
    ['04252614', '0042100005264'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
  ])('expands the UPC-E %s to %s', (text, expected) => {
    expect(normalizeBarcode(text, 'upc_e')).toBe(expected);
  });

  test('keeps a UPC-E that the decoder has already expanded', () => {
    expect(normalizeBarcode('0042100005264', 'upc_e')).toBe('0042100005264');
  });

  test('pads an EAN-8 that is also a valid UPC-E', () => {
    expect(normalizeBarcode('01234565', 'ean8')).toBe('0000001234565');
  });

  test('reads eight typed digits as a UPC-E when they are a valid one', () => {
    expect(normalizeBarcode('04252614')).toBe('0042100005264');
  });

  test('reads any other eight typed digits as an EAN-8', () => {
    expect(normalizeBarcode('90162602')).toBe('0000090162602');
  });

  test.each([' 0 70847 81116 9 ', '0-70847-81116-9', '٠٧٠٨٤٧٨١١١٦٩', '０７０８４７８１１１６９'])(
    'accepts digits typed as %j',
    text => {
      expect(normalizeBarcode(text)).toBe('0070847811169');
    }
  );

  test('accepts a wrong check digit', () => {
    expect(normalizeBarcode('5060517886006')).toBe('5060517886006');
  });

  test('rejects a QR code even when it holds 13 digits', () => {
    expect(normalizeBarcode('0070847811169', 'qr')).toBeNull();
  });

  test.each([
    '',
    '1234567',
    '1234567890',
    '15060517886006',
    '07084781116x',
    'https://example.com',
    null,
  ])('rejects %j', text => {
    expect(normalizeBarcode(text)).toBeNull();
  });
});

describe('hasValidCheckDigit', () => {
  test.each(['90162602', '070847811169', '9002490100070'])('accepts %s', barcode => {
    expect(hasValidCheckDigit(barcode)).toBe(true);
  });

  test('rejects a wrong last digit', () => {
    expect(hasValidCheckDigit('5060517886006')).toBe(false);
  });
});
