import { getLotStatus } from '@/domain/findings/lots';

test.each([
  ['Lot #: A2291, Exp 12/2027; A2292', 'a2292', 'named'],
  ['Lot#A2291', 'Lot A2291', 'named'],
  ['LotA2291', 'A2291', 'named'],
  ['Lot: 17-275284, Exp. 10/3/2027', '17275284', 'named'],
  ['Lot 17275284', '17-275284', 'named'],
  ['Lot AE00M', 'AEOOM', 'named'],
  ['Lots A2290 through A2299', 'A2294', 'named'],
  ['Lots K31-01W thru K31-84W', 'K31-20W', 'named'],
  ['Batch 4400100 to Batch 4400900', '4400250', 'named'],
  ['Lot A2291', 'LOT A2291 EXP 03/28', 'named'],
  ['All sterile compounded products within expiry', 'A2291', 'allLots'],
  ['All expiration dates', 'A2291', 'allLots'],
  ['ALL', 'A2291', 'allLots'],
  ['Lots A2290-A2299', 'A2300', 'notNamed'],
  ['Lot A22910', 'A2291', 'notNamed'],
  ['Lots 17, 275284', '17275284', 'notNamed'],
  ['All lots within expiry', 'A2291', 'allLots'],
  ['All lots within expiry', null, 'allLots'],
  ['Lot A2291', null, 'noLot'],
  ['Lot A2291', ' - ', 'noLot'],
])('"%s" with lot %s is %s', (codeInfo, lot, expected) => {
  expect(getLotStatus(codeInfo, lot)).toBe(expected);
});
