import { computeReadoutLayout } from './readoutLayout';

const createSnapPoints = price => {
  const lineEntry = { series: {}, point: { value: price } };
  const bandEntry = {
    series: { isBand: true },
    point: { low: price, high: price },
  };
  return [
    { entries: [lineEntry] },
    { entries: [lineEntry, bandEntry, bandEntry] },
  ];
};

it.each([
  ['three columns on a regular phone', 228.5, 324, 1, [81, 126, 116]],
  ['two columns on a narrow phone', 228.5, 254, 1, [127, 127, 127]],
  ['two columns for long prices', 10500, 324, 1, [162, 162, 162]],
  ['one column at 200% text size', 228.5, 324, 2, [324, 324, 324]],
])('uses %s', (_title, price, width, fontScale, expectedWidths) => {
  const layout = computeReadoutLayout({
    snapPoints: createSnapPoints(price),
    decimals: 2,
    width,
    fontScale,
  });
  expect(layout.cellWidths).toEqual(expectedWidths);
});

it.each([
  [1, [108, 108, 108]],
  [2, [81, 126, 116]],
])(
  'fits two lines and one band with %d decimals',
  (decimals, expectedWidths) => {
    const [lineEntry, bandEntry] = createSnapPoints(102.8)[1].entries;
    const snapPoints = [{ entries: [lineEntry, lineEntry, bandEntry] }];
    expect(
      computeReadoutLayout({ snapPoints, decimals, width: 324, fontScale: 1 })
        .cellWidths,
    ).toEqual(expectedWidths);
  },
);

it('gives a single cell the whole width', () => {
  const snapPoints = createSnapPoints(228.5).slice(0, 1);
  expect(
    computeReadoutLayout({ snapPoints, decimals: 2, width: 324, fontScale: 1 })
      .cellWidths,
  ).toEqual([324]);
});
