import fc from 'fast-check';

import { computeCheckDigit } from '@/domain/barcodes/gtin';
import { parseBarcode } from '@/domain/barcodes/parseBarcode';

const PROPERTY_OPTIONS = { seed: 26, numRuns: 200 };
const GS = '\x1d';
const GTIN = '00399005501309';

const createDigits = (length: number) =>
  fc.stringOf(fc.constantFrom(...'0123456789'), { minLength: length, maxLength: length });
const upcA = fc
  .tuple(fc.constantFrom(...'013678'), createDigits(10))
  .map(([system, digits]) => system + digits + computeCheckDigit(system + digits));
const alphanumeric = fc.stringOf(fc.constantFrom(...'0127ABX-'), { minLength: 1, maxLength: 20 });

describe('retail barcodes', () => {
  test.each([
    ['upc_a', '036000291452'],
    ['ean13', '036000291452'],
    ['ean13', '0036000291452'],
    ['itf14', '00036000291452'],
  ])('%s %s gives the same GTIN', (type, text) => {
    expect(parseBarcode(type, text)).toMatchObject({ barcode: { gtin: '00036000291452' } });
  });

  test.each([
    ['04252614', '00042100005264'],
    ['01234531', '00012300000451'],
    ['01234543', '00012340000053'],
    ['01234565', '00012345000065'],
  ])('UPC-E %s expands to %s', (text, gtin) => {
    expect(parseBarcode('upc_e', text)).toMatchObject({ barcode: { code: text, gtin } });
  });

  test('an EAN-8 is not expanded', () => {
    expect(parseBarcode('ean8', '96385074')).toMatchObject({ barcode: { gtin: '00000096385074' } });
  });

  test('any UPC-A and its EAN-13 form give one GTIN', () => {
    fc.assert(
      fc.property(upcA, (code) => {
        expect(parseBarcode('upc_a', code)).toMatchObject({ barcode: { gtin: `00${code}` } });
        expect(parseBarcode('ean13', `0${code}`)).toMatchObject({ barcode: { gtin: `00${code}` } });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('any one wrong digit is refused', () => {
    fc.assert(
      fc.property(upcA, fc.nat(11), fc.integer({ min: 1, max: 9 }), (code, index, change) => {
        const digit = (Number(code[index]) + change) % 10;
        const text = `${code.slice(0, index)}${digit}${code.slice(index + 1)}`;
        expect(parseBarcode('upc_a', text)).toEqual({ problem: 'wrongCheckDigit' });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('codes that name no product', () => {
  test.each([
    ['a prescription number', 'code128', '6204417'],
    ['a prescription number that looks like a UPC', 'code128', '036000291452'],
    ['an in-store UPC', 'upc_a', '412345678903'],
    ['an in-store EAN', 'ean13', '2001234567893'],
    ['a web address', 'datamatrix', 'https://example.com/01'],
  ])('%s', (_description, type, text) => {
    expect(parseBarcode(type, text)).toEqual({ problem: 'notProductCode' });
  });
});

describe('GS1 DataMatrix', () => {
  const expectedBarcode = { code: GTIN, gtin: GTIN, lot: 'AB12', expiryDate: '2028-03-15' };

  test.each([
    ['separators', `01${GTIN}21S1${GS}1728031510AB12`],
    ['a leading separator', `${GS}01${GTIN}10AB12${GS}17280315`],
    ['a symbology identifier', `]d201${GTIN}1728031510AB12`],
    ['brackets', `(01)${GTIN}(21)S1(10)AB12(17)280315`],
  ])('is read with %s', (_description, text) => {
    expect(parseBarcode('datamatrix', text)).toEqual({ barcode: expectedBarcode });
  });

  test.each([
    ['280200', '2028-02-29'],
    ['270200', '2027-02-28'],
    ['271200', '2027-12-31'],
    ['270230', null],
    ['271301', null],
  ])('expiry %s is %s', (value, expiryDate) => {
    expect(parseBarcode('datamatrix', `01${GTIN}17${value}`)).toMatchObject({
      barcode: { expiryDate },
    });
  });

  test('a lot that runs into the serial number is dropped', () => {
    const text = `01${GTIN}10AB123456211234567890123`;
    expect(parseBarcode('datamatrix', text)).toMatchObject({ barcode: { lot: null } });
  });

  test('any order of elements gives the same fields and no serial number', () => {
    const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
    fc.assert(
      fc.property(alphanumeric, alphanumeric, order, (lot, serial, indexes) => {
        const elements = [`01${GTIN}`, '17280315', `10${lot}${GS}`, `21${serial}${GS}`];
        const text = indexes.map((index) => elements[index]).join('');
        expect(parseBarcode('datamatrix', text)).toEqual({ barcode: { ...expectedBarcode, lot } });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
